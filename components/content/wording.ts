import { CONTENT_TYPE_NAMES, type ContentItem } from '@rowan/core/content/item';

/** "Recipe · 30 min" */
export const typeAndTime = ({ type, minutes }: ContentItem): string =>
  `${CONTENT_TYPE_NAMES[type]} · ${minutes} min`;

/** "12:05" */
export function formatPlace(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}
