import { getMarker } from '@rowan/core/markers/catalogue';
import type { ResultSet } from '@rowan/core/results/result-set';
import type { ReactNode } from 'react';
import { Section } from '@/components/ui/Section';
import { CitedCard } from './CitedCard';

export function Guidance({ set: { advice, insights } }: { set: ResultSet }): ReactNode {
  return (
    <>
      {advice.length > 0 && (
        <Section title="What to do next">
          {advice.map(({ id, markerCode, text, source }) => (
            <CitedCard
              key={id}
              icon="water-outline"
              title={markerCode && getMarker(markerCode).shortName}
              text={text}
              source={source}
            />
          ))}
        </Section>
      )}
      {insights.length > 0 && (
        <Section title="Your habits and your numbers">
          {insights.map(({ id, title, text, source }) => (
            <CitedCard key={id} icon="bulb-outline" title={title} text={text} source={source} />
          ))}
        </Section>
      )}
    </>
  );
}
