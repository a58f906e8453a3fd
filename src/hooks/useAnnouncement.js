import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Tells a running screen reader about `text` when it appears or changes. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
