import { PANELS } from '../markers/catalogue';
import type { MarkerResult } from './marker-result';

export interface PanelResults<Result> {
  name: string;
  results: Result[];
}

/** Groups results in the catalogue's order, leaving out the panels that have none. */
export function byPanel<Result extends MarkerResult>(
  results: readonly Result[],
): PanelResults<Result>[] {
  return PANELS.map(({ name, markers }) => ({
    name,
    results: markers.flatMap(({ code }) => results.filter(({ markerCode }) => markerCode === code)),
  })).filter((panel) => panel.results.length > 0);
}
