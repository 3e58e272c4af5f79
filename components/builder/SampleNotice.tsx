import type { TestPackage } from '@rowan/core/billing/order';
import { canFillByFingerPrick, tubesFor } from '@rowan/core/markers/tubes';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { countOf } from '@/utils/countOf';

export function SampleNotice({
  markerCodes,
  collection,
  onChooseClinic,
}: TestPackage & { onChooseClinic: () => void }): ReactNode {
  const tubeCount = tubesFor(markerCodes, collection).length;

  if (collection === 'clinic') {
    return (
      <Notice
        icon="water"
        message={`A nurse fills ${countOf(tubeCount, 'tube')} from your arm. You book a time after ordering, and take your kit along.`}
      />
    );
  }
  if (canFillByFingerPrick(markerCodes)) {
    return (
      <Notice
        icon="water"
        message={`You'll fill ${countOf(tubeCount, 'small tube')}. The app guides you through it.`}
      />
    );
  }
  return (
    <Notice
      tone="caution"
      title="We recommend a clinic"
      message={`This test needs ${tubeCount} tubes, which is more than most people can fill from a finger. If a tube is short, some markers can't be tested.`}
      action={{ label: 'Switch to a clinic', onPress: onChooseClinic }}
    />
  );
}
