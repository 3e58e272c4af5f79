import { Alert, Button, Group, Text } from '@mantine/core';
import { IconUrgent } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { URGENT_VALUES, useMessages } from './messages';

/** For the top of the review queue, which is the page that a GP keeps open. */
export function UrgentValuesNotice(): ReactNode {
  const { data = [] } = useMessages(URGENT_VALUES);
  if (data.length === 0) return null;
  return (
    <Alert
      color="urgent"
      icon={<IconUrgent aria-hidden />}
      title="A same-day value needs following up"
    >
      <Group justify="space-between">
        <Text inherit>The lab has sent it, but it is not in this queue.</Text>
        <Button component={Link} to="/urgent-lab-values" color="urgent" size="xs">
          Follow it up
        </Button>
      </Group>
    </Alert>
  );
}
