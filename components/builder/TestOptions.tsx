import { FREQUENCIES } from '@rowan/core/billing/order';
import { COLLECTION_NAMES, FREQUENCY_NAMES } from '@rowan/core/billing/wording';
import { CLINIC_FEE_PENCE } from '@rowan/core/markers/price';
import { formatPence } from '@rowan/core/money';
import type { ReactNode } from 'react';
import { Chips } from '@/components/ui/Chips';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import type { TestChoices } from '@/stores/checkout';
import { SampleNotice } from './SampleNotice';

const COLLECTIONS = [
  {
    value: 'home',
    label: COLLECTION_NAMES.home,
    description: 'Collect it yourself and post it back.',
    icon: 'home-outline',
    detail: 'Included',
  },
  {
    value: 'clinic',
    label: COLLECTION_NAMES.clinic,
    description: 'A nurse takes the sample for you.',
    icon: 'medkit-outline',
    detail: `+${formatPence(CLINIC_FEE_PENCE)}`,
  },
] as const;

const FREQUENCY_OPTIONS = FREQUENCIES.map((value) => ({ value, label: FREQUENCY_NAMES[value] }));

interface Props {
  choices: TestChoices;
  onChange: (change: Partial<TestChoices>) => void;
}

export function TestOptions({ choices, onChange }: Props): ReactNode {
  return (
    <>
      <ChoiceGroup
        label="How will you give your sample?"
        options={COLLECTIONS}
        value={choices.collection}
        onChange={(collection) => onChange({ collection })}
      />
      <SampleNotice {...choices} onChooseClinic={() => onChange({ collection: 'clinic' })} />
      <Chips
        label="How often would you like to test?"
        hint="You pay for each kit as it's sent. Change, pause or cancel at any time."
        options={FREQUENCY_OPTIONS}
        value={choices.frequencyMonths}
        onChange={(frequencyMonths) => onChange({ frequencyMonths })}
      />
    </>
  );
}
