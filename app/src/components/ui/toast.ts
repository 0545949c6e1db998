import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import type { Action } from './Button';
import type { Tone } from './tones';

interface Toast {
  text: string;
  tone?: Tone;
  action?: Action;
}

export const useToast = create<{ toast: Toast | null }>(() => ({
  toast: null,
}));

export function showToast(text: string, options?: Omit<Toast, 'text'>): void {
  useToast.setState({ toast: { text, ...options } });
  AccessibilityInfo.announceForAccessibility(text);
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
