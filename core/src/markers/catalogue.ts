import { toPounds } from '../money';
import type { Marker, MarkerCode, MarkerFacts, Panel, PanelCode } from './marker';
import { CHOLESTEROL } from './panels/cholesterol';
import { DIABETES } from './panels/diabetes';
import { HORMONES } from './panels/hormones';
import { INFLAMMATION } from './panels/inflammation';
import { IRON } from './panels/iron';
import { KIDNEY } from './panels/kidney';
import { LIVER } from './panels/liver';
import { THYROID } from './panels/thyroid';
import { VITAMINS } from './panels/vitamins';

function toMarker(facts: MarkerFacts, panel: PanelCode): Marker {
  const limits =
    'female' in facts.range
      ? { sexSpecific: true, refLow: null, refHigh: null }
      : { sexSpecific: false, ...facts.range };
  return { ...facts, ...limits, panel, priceGbp: toPounds(facts.pricePence) };
}

function toPanel(code: PanelCode, name: string, markers: MarkerFacts[]): Panel {
  return { code, name, markers: markers.map((facts) => toMarker(facts, code)) };
}

/**
 * Model-compiled for adults who are not pregnant, and not reviewed by a clinician.
 * docs/clinical-rules.md gives each figure's source and credit.
 */
export const PANELS: Panel[] = [
  toPanel('cholesterol', 'Cholesterol', CHOLESTEROL),
  toPanel('vitamins', 'Vitamins', VITAMINS),
  toPanel('diabetes', 'Diabetes risk', DIABETES),
  toPanel('liver', 'Liver function', LIVER),
  toPanel('thyroid', 'Thyroid', THYROID),
  toPanel('hormones', 'Testosterone', HORMONES),
  toPanel('iron', 'Iron', IRON),
  toPanel('kidney', 'Kidney function', KIDNEY),
  toPanel('inflammation', 'Inflammation', INFLAMMATION),
];

export const MARKERS: Marker[] = PANELS.flatMap((panel) => panel.markers);

const BY_CODE = new Map<string, Marker>(MARKERS.map((marker) => [marker.code, marker]));

export function isMarkerCode(code: string): code is MarkerCode {
  return BY_CODE.has(code);
}

/** For a code that has already been checked, as every stored one has. */
export function getMarker(code: string): Marker {
  const marker = BY_CODE.get(code);
  if (!marker) throw new Error('The marker is not in the catalogue.');
  return marker;
}

export function isCalculated(code: string): boolean {
  return getMarker(code).inputs.length > 0;
}
