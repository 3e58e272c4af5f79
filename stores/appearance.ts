import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { type AccentName, DEFAULT_ACCENT, type ThemeMode } from '@/constants/theme';

interface Appearance {
  mode: ThemeMode;
  accent: AccentName;
}

/** Belongs to the phone, so it outlasts a sign-out. Change it with `useAppearance.setState`. */
export const useAppearance = create<Appearance>()(
  persist((): Appearance => ({ mode: 'system', accent: DEFAULT_ACCENT }), {
    name: 'appearance',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
