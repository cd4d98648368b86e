import { useState } from 'react';

interface QueuePlace<Item> {
  /** Missing once somebody else has cleared it. */
  current: Item | undefined;
  goTo(index: number): void;
  step(by: 1 | -1): void;
  /** Call it before deciding: the next item then takes this one's place when it leaves. */
  moveOnWhenCleared(): void;
}

/**
 * An operator's place in a queue that colleagues are clearing too. Only their own decision moves
 * them on, so that a key meant for one person never lands on another.
 */
export function useQueuePlace<Item extends { id: string }>(queue: Item[]): QueuePlace<Item> {
  const [place, setPlace] = useState({ id: '', index: 0, movesOn: true });
  const found = queue.findIndex(({ id }) => id === place.id);

  const goTo = (wanted: number): void => {
    const index = Math.max(0, Math.min(wanted, queue.length - 1));
    const item = queue[index];
    if (item) setPlace({ id: item.id, index, movesOn: false });
  };
  if (found < 0 && place.movesOn) goTo(place.index);
  if (queue.length === 0 && !place.movesOn) setPlace({ id: '', index: 0, movesOn: true });

  return {
    current: queue[found],
    goTo,
    step: (by) => goTo(found < 0 ? place.index : found + by),
    moveOnWhenCleared: () => setPlace({ ...place, index: found, movesOn: true }),
  };
}
