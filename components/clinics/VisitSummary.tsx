import { formatAddress } from '@rowan/core/address';
import { type ClinicBooking, formatSlot } from '@rowan/core/clinics/booking';
import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';

interface Props {
  visit: Pick<ClinicBooking, 'slotStart' | 'clinicName' | 'clinicAddress'>;
  align?: 'center';
}

export function VisitSummary({ visit, align }: Props): ReactNode {
  return (
    <Column gap="xxs">
      <Text variant="heading" align={align}>
        {formatSlot(visit.slotStart)}
      </Text>
      <Text align={align}>{visit.clinicName}</Text>
      <Text variant="small" color="muted" align={align}>
        {formatAddress(visit.clinicAddress)}
      </Text>
    </Column>
  );
}
