import { freeKitStep } from '@/components/kits/nextSteps';
import type { Action } from '@/components/ui/Button';
import { useSynced } from '@/hooks/useSynced';
import { kitsStore } from '@/stores/kits';

export function useFreeKitAction(kitId: string): Action | null {
  const kit = useSynced(kitsStore)?.find(({ id }) => id === kitId);
  return kit ? freeKitStep(kit) : null;
}
