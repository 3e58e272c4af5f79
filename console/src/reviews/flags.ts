import type { DraftMarkerResult } from '@rowan/core/results/marker-result';
import {
  type Icon,
  IconArrowDown,
  IconArrowUp,
  IconCheck,
  IconMinus,
  IconQuestionMark,
} from '@tabler/icons-react';
import type { Tone } from '../theme';

export const FLAG_LOOKS: Record<
  DraftMarkerResult['flag'],
  { label: string; tone: Tone; icon: Icon }
> = {
  low: { label: 'Low', tone: 'low', icon: IconArrowDown },
  normal: { label: 'Normal', tone: 'normal', icon: IconCheck },
  high: { label: 'High', tone: 'high', icon: IconArrowUp },
  not_reported: { label: 'No value', tone: 'neutral', icon: IconMinus },
  undecided: { label: 'Decide…', tone: 'caution', icon: IconQuestionMark },
};
