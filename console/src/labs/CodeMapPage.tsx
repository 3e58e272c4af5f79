import { Button, Text } from '@mantine/core';
import type { CodeMapping, Partner } from '@rowan/core/lab/partners';
import { getMarker } from '@rowan/core/markers/catalogue';
import { IconArrowsExchange, IconPlus } from '@tabler/icons-react';
import { type ReactNode, useState } from 'react';
import { useParams } from 'react-router';
import { api } from '../api/client';
import { useGet } from '../api/queries';
import { ConfirmModal } from '../ui/ConfirmModal';
import { DataTable } from '../ui/DataTable';
import { EmptyState } from '../ui/EmptyState';
import { Loaded } from '../ui/Loaded';
import { Page } from '../ui/Page';
import { RowButton } from '../ui/RowButton';
import { AS_NOTE, CodeModal } from './CodeModal';

const COLUMNS: Record<string, (mapping: CodeMapping) => ReactNode> = {
  "The lab's code": ({ labCode }) => (
    <Text inherit fw={600}>
      {labCode}
    </Text>
  ),
  Meaning: ({ markerCode }) => (markerCode ? getMarker(markerCode).name : AS_NOTE.label),
};

export function CodeMapPage(): ReactNode {
  const { labId = '' } = useParams();
  const path = `/staff/partners/${encodeURIComponent(labId)}/codes`;
  const mappings = useGet<CodeMapping[]>(path);
  const lab = useGet<Partner[]>('/staff/partners').data?.find(({ id }) => id === labId);
  const [editing, setEditing] = useState<Partial<CodeMapping> | null>(null);
  const [removing, setRemoving] = useState<string | null>(null);

  return (
    <Page
      title={lab ? `Codes from ${lab.name}` : 'Codes'}
      description="What this lab's own test codes mean. LOINC and SNOMED CT codes for Rowan's markers need no entry."
      actions={
        lab && (
          <Button leftSection={<IconPlus size={18} />} onClick={() => setEditing({})}>
            Add a code
          </Button>
        )
      }
    >
      <Loaded
        query={mappings}
        empty={
          <EmptyState
            icon={IconArrowsExchange}
            title="No codes mapped yet"
            text="Add them from the lab's test list, or map each one when a message is held for it."
          />
        }
      >
        {(rows) => (
          <DataTable
            label="Mapped codes"
            rows={rows}
            rowKey={({ labCode }) => labCode}
            columns={COLUMNS}
            actions={(mapping) => (
              <>
                <RowButton onClick={() => setEditing(mapping)}>Change</RowButton>
                <RowButton onClick={() => setRemoving(mapping.labCode)}>Remove</RowButton>
              </>
            )}
          />
        )}
      </Loaded>
      {lab && editing && <CodeModal lab={lab} mapping={editing} onClose={() => setEditing(null)} />}
      {removing && (
        <ConfirmModal
          title={`Remove “${removing}”?`}
          text="New messages that use this code will be held. Results that have already come in stay as they are."
          submitLabel="Remove"
          tone="urgent"
          send={() => api.delete(`${path}?${new URLSearchParams({ labCode: removing })}`)}
          success="The code has been removed."
          onClose={() => setRemoving(null)}
        />
      )}
    </Page>
  );
}
