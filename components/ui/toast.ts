import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import type { Tone } from '@/constants/theme';

interface Toast {
  message: string;
  tone: Tone;
}

export const useCurrentToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** A passing word on what just happened. An open sheet covers it, so use a Notice in one. */
export function toast(message: string, tone: Tone = 'normal'): void {
  useCurrentToast.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function clearToast(): void {
  useCurrentToast.setState({ toast: null });
}
