import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';

import { currentLocale } from '../../i18n/translate';
import type { Sound } from './soundFiles';
import { playSound } from './sounds';
import { useCueSwitches } from './switches';

const PULSES: Record<Sound, () => Promise<void>> = {
  count: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  work: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  rest: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  done: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function pulse(kind: Sound): void {
  if (useCueSwitches.getState().haptics) PULSES[kind]().catch(console.warn);
}

/** A beep and its pulse. One that fails must never stop a workout. */
export function signal(kind: Sound): void {
  if (useCueSwitches.getState().beeps) playSound(kind).catch(console.warn);
  pulse(kind);
}

export function hush(): void {
  Speech.stop().catch(console.warn);
}

/** Cuts off what is still being said, which is out of date by now. */
export function say(text: string): void {
  if (!useCueSwitches.getState().voice) return;
  hush();
  Speech.speak(text, { language: currentLocale() });
}
