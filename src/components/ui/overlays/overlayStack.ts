import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The ids of the open sheets and dialogs, topmost last. */
const useOverlayIds = create<string[]>(() => []);

/** Registers the calling overlay while it is mounted. Returns true when another one covers it. */
export function useOverlayRegistration(): boolean {
  const id = useId();
  useEffect(() => {
    useOverlayIds.setState((ids) => [...ids, id], true);
    return () => useOverlayIds.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);
  return useOverlayIds((ids) => ids.includes(id) && ids[ids.length - 1] !== id);
}

/** Screens hide themselves from screen readers while this is true. */
export function useHasOpenOverlay(): boolean {
  return useOverlayIds((ids) => ids.length > 0);
}
