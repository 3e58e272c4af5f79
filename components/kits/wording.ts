import type { Tube } from '@rowan/core/markers/tubes';

/** "yellow tube", or "second yellow tube" when one of that colour comes before it. */
export function nameTube({ cap }: Tube, index: number, tubes: readonly Tube[]): string {
  return tubes[index - 1]?.cap === cap ? `second ${cap} tube` : `${cap} tube`;
}

/** "the purple tube, then the yellow tube" */
export function listTubes(tubes: readonly Tube[]): string {
  return `the ${tubes.map(nameTube).join(', then the ')}`;
}
