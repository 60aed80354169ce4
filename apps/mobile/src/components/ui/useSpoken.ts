import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A browser reads an alert out when it appears; a phone's screen reader has to be told. */
export function useSpoken(text: string | null | undefined | false): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
