import { SECOND } from '@intercity/domain/durations';
import { socket } from './socket';

const RETRY_DELAY = 3 * SECOND;

interface Errands<Item> {
  next(): Item | undefined;
  /** Takes the item out of `next`'s way, or throws to have it tried again. */
  deliver(item: Item): Promise<void>;
}

/**
 * Delivers a queue one item at a time whenever the server can be reached. Call the function that
 * it returns after adding to the queue.
 */
export function createCourier<Item>({ next, deliver }: Errands<Item>): () => Promise<void> {
  let isOut = false;
  const deliverAll = async (): Promise<void> => {
    if (isOut) return;
    isOut = true;
    for (let item = next(); item && socket.connected; item = next()) {
      await deliver(item).catch(() => new Promise((retry) => setTimeout(retry, RETRY_DELAY)));
    }
    isOut = false;
  };
  socket.on('connect', deliverAll);
  return deliverAll;
}
