import { formatAddress } from '@rowan/core/address';
import { formatKitId } from '@rowan/core/kits/kit-id';
import type { Kit } from '@rowan/core/kits/kit';
import { listMarkers } from '@rowan/core/markers/format';
import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

export function KitDetails({ kit }: { kit: Kit }): ReactNode {
  return (
    <ListGroup title="This kit">
      <ListRow title="Kit ID" value={formatKitId(kit.id)} />
      <ListRow title="Markers" description={listMarkers(kit.markerCodes)} />
      <ListRow title="Delivery address" description={formatAddress(kit.address)} />
    </ListGroup>
  );
}
