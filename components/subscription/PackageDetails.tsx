import { formatAddress } from '@rowan/core/address';
import type { Subscription } from '@rowan/core/billing/subscription';
import { COLLECTION_NAMES, howOften } from '@rowan/core/billing/wording';
import { listMarkers } from '@rowan/core/markers/format';
import { reportedCodes } from '@rowan/core/markers/selection';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

export function PackageDetails({ subscription }: { subscription: Subscription }): ReactNode {
  const { markerCodes, frequencyMonths, collection, address } = subscription;
  return (
    <ListGroup title="Your test">
      <ListRow
        icon="flask-outline"
        title="Markers"
        description={listMarkers(reportedCodes(markerCodes))}
        onPress={() => router.push('/subscription/change')}
      />
      <ListRow
        icon="repeat-outline"
        title="How and when"
        description={`${COLLECTION_NAMES[collection]}, ${howOften(frequencyMonths)}`}
        onPress={() => router.push('/subscription/change?step=2')}
      />
      <ListRow
        icon="location-outline"
        title="Delivery address"
        description={formatAddress(address)}
        onPress={() => router.push('/subscription/address')}
      />
    </ListGroup>
  );
}
