import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import type { Action } from './Button';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { TONE_ICONS } from './toneIcons';

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Action;
  children?: ReactNode;
}

/** A banner in the flow of a screen. Urgent and cautionary ones are spoken as they appear. */
export function Notice({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  children,
}: Props): ReactNode {
  const { ink, wash } = useTheme().tones[tone];
  const alerts = tone === 'urgent' || tone === 'caution';
  useAnnouncement(alerts ? [title, message].filter(Boolean).join('. ') : null);

  return (
    <Row
      gap="ms"
      align="flex-start"
      style={[styles.notice, { backgroundColor: wash, borderColor: `${ink}26` }]}
    >
      <Icon name={icon} color={tone} />
      <Column gap="sm" grow>
        <Column accessible role={alerts ? 'alert' : undefined} gap="xxs">
          {title ? (
            <Text variant="bodyStrong" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="small">{message}</Text>
        </Column>
        {children}
        {action && <TextButton color={tone} {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 14, borderRadius: RADII.lg, borderWidth: 1 },
});
