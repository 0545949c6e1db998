import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Tells a screen reader each new text. It shows nothing. */
export function Announcer({ text }: { text: string }): null {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return null;
}
