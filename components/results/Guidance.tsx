import { getMarker } from '@rowan/core/markers/catalogue';
import type { AdviceItem } from '@rowan/core/results/guidance';
import type { ResultSet } from '@rowan/core/results/result-set';
import type { ReactNode } from 'react';
import { Section } from '@/components/ui/Section';
import { TONE_ICONS } from '@/components/ui/toneIcons';
import { type CardHeading, CitedCard } from './CitedCard';
import { toneOf } from './tones';

interface Run extends Pick<AdviceItem, 'id' | 'markerCode'> {
  items: AdviceItem[];
}

/** Only neighbours about one marker share a card, so that the most urgent advice stays first. */
function runsOf(advice: AdviceItem[]): Run[] {
  const runs: Run[] = [];
  for (const item of advice) {
    const last = runs.at(-1);
    if (last?.markerCode === item.markerCode) last.items.push(item);
    else runs.push({ id: item.id, markerCode: item.markerCode, items: [item] });
  }
  return runs;
}

function headingOf(run: Run, { markers }: ResultSet): CardHeading | undefined {
  const result = markers.find(({ markerCode }) => markerCode === run.markerCode);
  if (!result) return undefined;
  const tone = toneOf(result.flag);
  return { title: getMarker(result.markerCode).shortName, icon: TONE_ICONS[tone], tone };
}

export function Guidance({ set }: { set: ResultSet }): ReactNode {
  return (
    <>
      {set.advice.length > 0 && (
        <Section title="What to do next">
          {runsOf(set.advice).map((run) => (
            <CitedCard key={run.id} heading={headingOf(run, set)} items={run.items} />
          ))}
        </Section>
      )}
      {set.insights.length > 0 && (
        <Section title="Your habits and your numbers">
          {set.insights.map((insight) => (
            <CitedCard
              key={insight.id}
              heading={{ title: insight.title, icon: 'bulb', tone: 'info' }}
              items={[insight]}
            />
          ))}
        </Section>
      )}
    </>
  );
}
