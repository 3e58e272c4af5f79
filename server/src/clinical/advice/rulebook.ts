import type { Rule } from './rule';
import { BLOOD_SUGAR_RULES } from './rules/blood-sugar';
import { CHOLESTEROL_RULES } from './rules/cholesterol';
import { HISTORY_RULES } from './rules/history';
import { HORMONES_RULES } from './rules/hormones';
import { INFLAMMATION_RULES } from './rules/inflammation';
import { IRON_RULES } from './rules/iron';
import { KIDNEY_RULES } from './rules/kidney';
import { LIFESTYLE_RULES } from './rules/lifestyle';
import { LIVER_RULES } from './rules/liver';
import { OVERALL_RULES } from './rules/overall';
import { THYROID_RULES } from './rules/thyroid';
import { VITAMINS_RULES } from './rules/vitamins';

/** Stored with each release. Raise it whenever a change alters docs/clinical-rules.md. */
export const RULES_VERSION = '1';

/** Among equally urgent advice, this is the order that the customer reads. */
export const RULES: Rule[] = [
  ...LIVER_RULES,
  ...BLOOD_SUGAR_RULES,
  ...VITAMINS_RULES,
  ...CHOLESTEROL_RULES,
  ...THYROID_RULES,
  ...HORMONES_RULES,
  ...IRON_RULES,
  ...KIDNEY_RULES,
  ...INFLAMMATION_RULES,
  ...HISTORY_RULES,
  ...LIFESTYLE_RULES,
  ...OVERALL_RULES,
];
