import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';
import { ConfirmSheet } from './ConfirmSheet';

export function hasUnsavedTyping({
  isDirty,
  isSubmitting,
  isSubmitSuccessful,
}: Pick<FormState<FieldValues>, 'isDirty' | 'isSubmitting' | 'isSubmitSuccessful'>): boolean {
  return isDirty && !isSubmitting && !isSubmitSuccessful;
}

/** Asks before a screen with unsaved typing is left. `when` must be false by the time a save leaves. */
export function DiscardGuard({ when }: { when: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  function discard(): void {
    setLeaving(null);
    if (leaving) navigation.dispatch(leaving);
  }

  return (
    <ConfirmSheet
      danger
      visible={leaving !== null}
      title="Discard your changes?"
      message="What you've entered here hasn't been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={discard}
      onClose={() => setLeaving(null)}
    />
  );
}
