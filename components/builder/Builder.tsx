import { reportedCodes } from '@rowan/core/markers/selection';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import type { TestChoices } from '@/stores/checkout';
import { MarkerPicker } from './MarkerPicker';
import { RunningTotal } from './RunningTotal';
import { TestOptions } from './TestOptions';

export type BuilderStep = 1 | 2;

interface Props {
  initial: TestChoices;
  firstStep?: BuilderStep;
  finishLabel: string;
  onFinish: (choices: TestChoices) => void;
}

/** Two steps: the markers, then how and how often. It builds a new test or changes a subscribed one. */
export function Builder({ initial, firstStep = 1, finishLabel, onFinish }: Props): ReactNode {
  const [step, setStep] = useState(firstStep);
  const [choices, setChoices] = useState<TestChoices>(() => ({
    markerCodes: reportedCodes(initial.markerCodes),
    collection: initial.collection,
    frequencyMonths: initial.frequencyMonths,
  }));
  const change = (changes: Partial<TestChoices>): void => setChoices({ ...choices, ...changes });

  const footer = (
    <>
      <RunningTotal choices={choices} />
      {step === 1 ? (
        <Button
          label="Continue"
          disabled={choices.markerCodes.length === 0}
          onPress={() => setStep(2)}
        />
      ) : (
        <Button label={finishLabel} onPress={() => onFinish(choices)} />
      )}
    </>
  );

  return (
    <Screen
      title={step === 1 ? 'Choose markers' : 'How and when'}
      progress={{ step, total: 2 }}
      onExit={step > firstStep ? () => setStep(1) : undefined}
      footer={footer}
    >
      {step === 1 ? (
        <MarkerPicker
          chosen={choices.markerCodes}
          onChange={(markerCodes) => change({ markerCodes })}
        />
      ) : (
        <TestOptions choices={choices} onChange={change} />
      )}
    </Screen>
  );
}
