import { useEffect, useEffectEvent } from 'react';

/** Hands `save` a copy of a draft at first, and whenever its content changes. */
export function useAutosave<Draft>(draft: Draft, save: (copy: Draft) => void): void {
  const content = JSON.stringify(draft);
  const saveCopy = useEffectEvent(save);
  useEffect(() => void saveCopy(JSON.parse(content) as Draft), [content]);
}
