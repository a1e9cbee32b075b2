import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `text` each time that it changes after the first render. */
export function useAnnouncement(text: string | undefined): void {
  const previousText = useRef(text);
  useEffect(() => {
    if (text && text !== previousText.current) AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text]);
}
