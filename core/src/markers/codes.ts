import { z } from 'zod';
import { isMarkerCode } from './catalogue';

const CHOOSE_ONE = 'Choose at least one marker.';
const LONGEST_CODE = 40;

export const markerCode = z
  .string("Give each marker's code as text.")
  .trim()
  .toLowerCase()
  .refine((code): boolean => isMarkerCode(code), {
    error: ({ input }) => `Rowan has no marker called “${String(input).slice(0, LONGEST_CODE)}”.`,
  });

export const markerCodesSchema = z
  .array(markerCode, CHOOSE_ONE)
  .min(1, CHOOSE_ONE)
  .max(200, 'List no more than 200 markers.')
  .overwrite((codes) => [...new Set(codes)]);
