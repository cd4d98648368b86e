import { createContext, type RefObject, useCallback, useContext, useRef } from 'react';
import type { View } from 'react-native';

/** Given by whatever scrolls. */
export const Reveal = createContext<((view: View) => void) | undefined>(undefined);

/** A ref for a view, which must not be collapsable, and the function that scrolls to it. */
export function useReveal(): [view: RefObject<View | null>, reveal: () => void] {
  const view = useRef<View>(null);
  const scrollTo = useContext(Reveal);
  const reveal = useCallback(() => {
    if (view.current) scrollTo?.(view.current);
  }, [scrollTo]);
  return [view, reveal];
}
