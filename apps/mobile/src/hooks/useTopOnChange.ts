import { type RefObject, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

/** For a screen that steps from one record to the next: each starts at its top, and the focus stays on Next. */
export function useTopOnChange(recordId: string | undefined): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => void scrollRef.current?.scrollTo({ y: 0, animated: false }), [recordId]);
  return scrollRef;
}
