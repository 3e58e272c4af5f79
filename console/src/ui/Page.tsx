import { Group, Stack, Text, Title } from '@mantine/core';
import { type ReactNode, useEffect, useRef } from 'react';

interface Props {
  title: string;
  /** For a title that should stay out of the browser's history, such as a customer's name. */
  tabTitle?: string;
  description?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({
  title,
  tabTitle = title,
  description,
  actions,
  children,
}: Props): ReactNode {
  const heading = useRef<HTMLHeadingElement>(null);
  useEffect(() => {
    document.title = `${tabTitle} · Rowan console`;
    heading.current?.focus({ preventScroll: true });
  }, [tabTitle]);

  return (
    <Stack gap="md">
      <Group justify="space-between" my={4}>
        <Stack gap={6}>
          <Title ref={heading} tabIndex={-1} lts="-0.02em">
            {title}
          </Title>
          {description && (
            <Text component="div" c="dimmed">
              {description}
            </Text>
          )}
        </Stack>
        {actions && <Group gap="xs">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}
