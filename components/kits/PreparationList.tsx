import type { Kit } from '@rowan/core/kits/kit';
import type { PreparationCode } from '@rowan/core/markers/marker';
import { preparationFor } from '@rowan/core/markers/preparation';
import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

const ICONS: Record<PreparationCode, IconName> = {
  no_hormone_gel: 'medkit-outline',
  when_well: 'thermometer-outline',
  no_biotin: 'flask-outline',
  no_hard_exercise: 'walk-outline',
  before_iron_dose: 'time-outline',
  no_meat: 'restaurant-outline',
  fast: 'water-outline',
  morning: 'sunny-outline',
  before_thyroid_dose: 'alarm-outline',
};

export function PreparationList({ kit }: { kit: Kit }): ReactNode {
  const steps = preparationFor(kit.markerCodes).filter(
    ({ code }) => kit.collection === 'home' || code !== 'no_hormone_gel',
  );
  if (steps.length === 0) return null;
  return (
    <ListGroup title="How to prepare">
      {steps.map(({ code, title, text }) => (
        <ListRow key={code} icon={ICONS[code]} title={title} description={text} />
      ))}
    </ListGroup>
  );
}
