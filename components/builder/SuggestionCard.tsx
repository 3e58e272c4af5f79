import { listMarkers } from '@rowan/core/markers/format';
import { suggestedCodes } from '@rowan/core/markers/suggestions';
import { GOAL_NAMES } from '@rowan/core/profile/goals';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Text } from '@/components/ui/Text';
import { useSynced } from '@/hooks/useSynced';
import { profileStore } from '@/stores/profile';
import { groupToggle, type MarkerSelection } from './selection';

export function SuggestionCard(selection: MarkerSelection): ReactNode {
  const profile = useSynced(profileStore);
  if (!profile) return null;

  const codes = suggestedCodes(profile.goals, profile.sexAtBirth);
  const goals = profile.goals.map((goal) => GOAL_NAMES[goal]).join(' · ');
  const { hasAll, extraCost, toggle } = groupToggle(codes, selection);

  return (
    <FeatureCard label="Suggested for you" tone="accent">
      <Column gap="xxs">
        <Text variant="subheading">{goals || GOAL_NAMES.general}</Text>
        <Text variant="small" color="muted">
          {listMarkers(codes)}
        </Text>
      </Column>
      <Button
        compact
        variant="secondary"
        icon={hasAll ? 'remove' : 'add'}
        label={hasAll ? 'Remove these' : `Add these for ${extraCost}`}
        onPress={toggle}
      />
    </FeatureCard>
  );
}
