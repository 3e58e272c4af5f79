import { formatAddress } from '@rowan/core/address';
import { formatSlot } from '@rowan/core/clinics/booking';
import type { Clinic } from '@rowan/core/clinics/clinic';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowLabel } from '@/components/ui/RowLabel';

export function ClinicCard({
  clinic,
  onPress,
}: {
  clinic: Clinic;
  onPress: () => void;
}): ReactNode {
  const [next] = clinic.slots;
  return (
    <Card onPress={onPress}>
      <Row gap="ms">
        <RowLabel title={clinic.name} description={formatAddress(clinic.address)} />
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
      <Badge
        icon="time-outline"
        tone={next ? 'accent' : 'neutral'}
        label={next ? `From ${formatSlot(next)}` : 'No times left'}
      />
    </Card>
  );
}
