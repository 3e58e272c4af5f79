import {
  CONTENT_TYPE_NAMES,
  CONTENT_TYPES,
  type ContentItem,
  type ContentType,
} from '@rowan/core/content/item';
import type { ReactNode } from 'react';
import { Chips } from '@/components/ui/Chips';
import { Column } from '@/components/ui/Column';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

export interface Filter {
  shelf: 'picked' | 'saved';
  type: ContentType | 'all';
}

export const NO_FILTER: Filter = { shelf: 'picked', type: 'all' };

export const passes = (item: ContentItem, { shelf, type }: Filter): boolean =>
  (shelf === 'picked' || item.saved) && (type === 'all' || item.type === type);

const SHELVES = [
  { value: 'picked', label: 'For you' },
  { value: 'saved', label: 'Saved' },
] as const;

const TYPES: { value: Filter['type']; label: string }[] = [
  { value: 'all', label: 'All' },
  ...CONTENT_TYPES.map((value) => ({ value, label: `${CONTENT_TYPE_NAMES[value]}s` })),
];

export interface FilterProps {
  filter: Filter;
  onChange: (filter: Filter) => void;
}

export function FeedFilters({ filter, onChange }: FilterProps): ReactNode {
  return (
    <Column gap="ms">
      <SegmentedControl
        label="Show"
        options={SHELVES}
        value={filter.shelf}
        onChange={(shelf) => onChange({ ...filter, shelf })}
      />
      <Chips
        scroll
        options={TYPES}
        value={filter.type}
        onChange={(type: Filter['type']) => onChange({ ...filter, type })}
      />
    </Column>
  );
}
