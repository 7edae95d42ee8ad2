import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks the text on phones, whose screen readers do not watch for alerts as a browser's do. */
export function useAnnouncement(text: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
}
