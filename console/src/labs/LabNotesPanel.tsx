import { Alert, List } from '@mantine/core';
import type { LabNotes } from '@rowan/core/lab/held-messages';
import { IconAlertCircle } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { Panel } from '../ui/Panel';

function Lines({ lines }: { lines: string[] }): ReactNode {
  return (
    <List size="sm" spacing={4} style={{ overflowWrap: 'anywhere' }}>
      {lines.map((line) => (
        <List.Item key={line}>{line}</List.Item>
      ))}
    </List>
  );
}

export function LabNotesPanel({ notes, heldCauses }: LabNotes): ReactNode {
  if (notes.length + heldCauses.length === 0) return null;
  return (
    <Panel title="From the lab">
      {heldCauses.length > 0 && (
        <Alert
          color="caution"
          p="sm"
          radius="md"
          icon={<IconAlertCircle aria-hidden />}
          title="Another message about this kit is held, and may correct these values"
        >
          <Lines lines={heldCauses} />
        </Alert>
      )}
      {notes.length > 0 && <Lines lines={notes} />}
    </Panel>
  );
}
