import { Button, CopyButton, Group, Modal, Stack, Text, TextInput } from '@mantine/core';
import type { PartnerWithKey } from '@rowan/core/lab/partners';
import type { ReactNode } from 'react';

/** Only a button closes it, because the key cannot be shown again. */
export function KeyModal({
  partner,
  onClose,
}: {
  partner: PartnerWithKey;
  onClose(): void;
}): ReactNode {
  return (
    <Modal
      opened
      size="lg"
      title={`The key for ${partner.name}`}
      closeOnClickOutside={false}
      closeOnEscape={false}
      onClose={onClose}
    >
      <Stack>
        <Text>
          This is the only time that it is shown. Copy it now and pass it on securely, not by email.
        </Text>
        <TextInput
          label="Key"
          value={partner.key}
          readOnly
          data-autofocus
          onFocus={({ target }) => target.select()}
        />
        <Group justify="flex-end" gap="xs">
          <CopyButton value={partner.key}>
            {({ copied, copy }) => (
              <Button variant="light" onClick={copy}>
                {copied ? 'Copied' : 'Copy the key'}
              </Button>
            )}
          </CopyButton>
          <Button onClick={onClose}>Done</Button>
        </Group>
      </Stack>
    </Modal>
  );
}
