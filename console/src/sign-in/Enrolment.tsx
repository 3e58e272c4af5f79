import { Code, Stack, Text } from '@mantine/core';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactNode } from 'react';

export function Enrolment({ uri, typedKey }: { uri: string; typedKey: string }): ReactNode {
  return (
    <Stack align="center" gap={6}>
      <QRCodeSVG
        value={uri}
        size={200}
        marginSize={4}
        title="QR code for your authenticator app"
        style={{ borderRadius: 12 }}
      />
      <Text size="sm" c="dimmed">
        Or type this key into the app
      </Text>
      <Code>{typedKey.match(/.{1,4}/g)?.join(' ')}</Code>
    </Stack>
  );
}
