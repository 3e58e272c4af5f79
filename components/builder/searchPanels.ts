import { PANELS } from '@rowan/core/markers/catalogue';
import type { Marker, Panel } from '@rowan/core/markers/marker';

const wordsOf = (text: string): string[] => text.toLowerCase().match(/[a-z0-9]+/g) ?? [];

function matches(query: string, panel: Panel, marker: Marker): boolean {
  const known = wordsOf(`${marker.shortName} ${marker.name} ${marker.description} ${panel.name}`);
  const typed = wordsOf(query);
  // People space a name as they please: "apo b", "b-12".
  const isInName = wordsOf(marker.shortName).join('').includes(typed.join(''));
  return isInName || typed.every((start) => known.some((word) => word.startsWith(start)));
}

/** The panels that hold a match, each with only its matching markers. */
export function searchPanels(query: string): Panel[] {
  return PANELS.map((panel) => ({
    ...panel,
    markers: panel.markers.filter((marker) => matches(query, panel, marker)),
  })).filter((panel) => panel.markers.length > 0);
}
