import type { PlanAction } from '@rowan/core/plans/plan';
import { isDone } from '@rowan/core/plans/ticks';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CheckMark } from '@/components/ui/CheckMark';
import { Column } from '@/components/ui/Column';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { tickAction, undoTick } from '@/stores/plans';
import { useToday } from './useToday';

export function ActionRow({ action }: { action: PlanAction }): ReactNode {
  const today = useToday();
  const done = isDone(action, today);

  function tick(): void {
    void notificationAsync(NotificationFeedbackType.Success);
    void tickAction(action);
  }

  function undo(): void {
    void selectionAsync();
    void undoTick(action, today);
  }

  return (
    <Tappable role="checkbox" aria-checked={done} onPress={done ? undo : tick} style={styles.row}>
      <CheckMark kind="checkbox" checked={done} />
      <Column gap="xxs" grow>
        <Text color={done ? 'muted' : 'text'}>{action.text}</Text>
        {action.caution ? (
          <Text variant="small" color="caution">
            {action.caution}
          </Text>
        ) : null}
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.ms, paddingVertical: SPACE.ms },
});
