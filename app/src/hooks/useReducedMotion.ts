import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useMotion = create(() => ({ reduced: false }));

export async function watchReducedMotion(): Promise<void> {
  const note = (reduced: boolean): void => useMotion.setState({ reduced });
  AccessibilityInfo.addEventListener('reduceMotionChanged', note);
  note(await AccessibilityInfo.isReduceMotionEnabled());
}

export function useReducedMotion(): boolean {
  return useMotion((state) => state.reduced);
}
