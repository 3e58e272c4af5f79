import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';

export function SavedFootnote(): ReactNode {
  return (
    <Text variant="caption" color="muted" align="center">
      Saved items are kept on this phone. One leaves the list if we withdraw it, or while its advice
      doesn't suit your results.
    </Text>
  );
}
