import type { ReactNode } from 'react';
import { AccentPicker } from '@/components/account/AccentPicker';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Screen } from '@/components/ui/Screen';
import type { ThemeMode } from '@/constants/theme';
import { useAppearance } from '@/stores/appearance';

export default function AppearanceScreen(): ReactNode {
  const appearance = useAppearance();
  return (
    <Screen title="Appearance">
      <ChoiceGroup<ThemeMode>
        label="Theme"
        options={[
          { value: 'light', label: 'Light', icon: 'sunny-outline' },
          { value: 'dark', label: 'Dark', icon: 'moon-outline' },
          { value: 'system', label: 'Match my phone', icon: 'phone-portrait-outline' },
        ]}
        value={appearance.mode}
        onChange={(mode) => useAppearance.setState({ mode })}
      />
      <AccentPicker
        value={appearance.accent}
        onChange={(accent) => useAppearance.setState({ accent })}
      />
    </Screen>
  );
}
