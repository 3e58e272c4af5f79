import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { openLink } from '@/utils/openLink';

const FIND_A_GP = 'https://www.nhs.uk/service-search/find-a-gp';

export function HelpToday(): ReactNode {
  return (
    <>
      <Text>
        At least one result needs prompt attention, even if you feel well. If you haven't had care
        for it yet, get help now.
      </Text>
      <ListGroup>
        <ListRow
          icon="medkit-outline"
          title="Contact your GP"
          description="Find their number, and ask for an urgent appointment"
          onPress={() => openLink(FIND_A_GP)}
        />
        <ListRow
          icon="call-outline"
          title="Call NHS 111"
          description="If you can't reach your GP, day or night"
          onPress={() => openLink('tel:111')}
        />
        <ListRow
          danger
          icon="call"
          title="Call 999"
          description="For chest pain, trouble breathing, confusion or collapse"
          onPress={() => openLink('tel:999')}
        />
      </ListGroup>
    </>
  );
}
