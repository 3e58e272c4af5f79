import { CONTENT_TYPE_NAMES, type ContentItem } from '@rowan/core/content/item';

/** "Recipe · 30 min" */
export const typeAndTime = ({ type, minutes }: ContentItem): string =>
  `${CONTENT_TYPE_NAMES[type]} · ${minutes} min`;
