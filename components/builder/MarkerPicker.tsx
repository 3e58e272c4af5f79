import { PANELS } from '@rowan/core/markers/catalogue';
import { type ReactNode, useState } from 'react';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { PanelSection } from './PanelSection';
import { searchPanels } from './searchPanels';
import type { MarkerSelection } from './selection';
import { SuggestionCard } from './SuggestionCard';

const FILTERS = [
  { value: 'all', label: 'All' },
  ...PANELS.map(({ code, name }) => ({ value: code, label: name })),
];

export function MarkerPicker(selection: MarkerSelection): ReactNode {
  const [{ query, filter }, setView] = useState({ query: '', filter: 'all' });
  const panels = searchPanels(query).filter(({ code }) => filter === 'all' || filter === code);
  const search = (text: string): void => setView({ query: text, filter: 'all' });

  return (
    <>
      <SearchField label="Search markers" value={query} onChangeText={search} />
      <Chips
        scroll
        options={FILTERS}
        value={filter}
        onChange={(code) => setView({ query: '', filter: code })}
      />
      {query === '' && filter === 'all' && <SuggestionCard {...selection} />}
      {panels.map((panel) => (
        <PanelSection key={panel.code} panel={panel} {...selection} />
      ))}
      {panels.length === 0 && (
        <EmptyState
          drawing="tube"
          title="No markers match"
          message="Try a simpler word, such as “liver” or “iron”."
          action={{ label: 'Show all markers', onPress: () => search('') }}
        />
      )}
    </>
  );
}
