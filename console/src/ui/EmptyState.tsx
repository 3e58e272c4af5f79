import { Paper, Stack, Text, ThemeIcon, Title } from '@mantine/core';
import type { Icon } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import type { Tone } from '../theme';

interface Props {
  icon: Icon;
  title: string;
  text: string;
  tone?: Tone;
  action?: ReactNode;
}

export function EmptyState({ icon: Icon, title, text, tone = 'accent', action }: Props): ReactNode {
  return (
    <Paper withBorder radius="lg" px="lg" py={64}>
      <Stack align="center" ta="center" gap="xs">
        <ThemeIcon variant="light" color={tone} size={64} radius="xl" mb={4}>
          <Icon size={30} stroke={1.6} aria-hidden />
        </ThemeIcon>
        <Title order={2}>{title}</Title>
        <Text c="dimmed" maw={440} mb={4} style={{ textWrap: 'balance' }}>
          {text}
        </Text>
        {action}
      </Stack>
    </Paper>
  );
}
