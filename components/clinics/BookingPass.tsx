import { type ClinicBooking, missedFrom } from '@rowan/core/clinics/booking';
import type { Kit } from '@rowan/core/kits/kit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PreparationList } from '@/components/kits/PreparationList';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/services/clock';
import { pullToRefresh } from '@/services/sync';
import { BookingQrCode } from './BookingQrCode';
import { CancelVisit } from './CancelVisit';
import { VisitSummary } from './VisitSummary';

export function BookingPass({ kit, booking }: { kit: Kit; booking: ClinicBooking }): ReactNode {
  const isMissed = useNow() >= missedFrom(booking.slotStart);
  const here = `/kits/${kit.id}/booking`;
  const changeTime = (): void => router.navigate(`${here}/${booking.clinicId}`);
  return (
    <Screen title="Clinic visit" onRefresh={pullToRefresh}>
      {isMissed && (
        <Notice
          tone="caution"
          title="This visit has passed"
          message="If you couldn't make it, you can book again at no extra cost."
          action={{ label: 'Choose a new time', onPress: changeTime }}
        />
      )}
      <Card gap="md">
        <VisitSummary visit={booking} align="center" />
        <Divider />
        <BookingQrCode code={booking.code} />
        <Text variant="small" color="muted" align="center">
          Bring your kit, and show this code when you arrive. It works without a signal.
        </Text>
      </Card>
      <PreparationList kit={kit} />
      <ListGroup title="Change of plan">
        <ListRow icon="time-outline" title="Change the time" onPress={changeTime} />
        <ListRow
          icon="location-outline"
          title="Change the clinic"
          onPress={() => router.navigate(`${here}/clinics`)}
        />
        <CancelVisit booking={booking} />
      </ListGroup>
    </Screen>
  );
}
