import type { World } from '../world';
import { accountEntries, walletEntries } from './accounts';
import { chatEntries, reputationEntries, serviceEntries } from './deals';
import type { Entries } from './entry';
import { operatorEntries } from './operators';
import { carEntries, rentalEntries } from './rentals';
import { bookingEntries, searchEntries, trackingEntries, tripEntries } from './rides';

/** One entry for each route, by its handler's name, and for each socket event. */
export const accessTable = (world: World): Entries => ({
  ...accountEntries(world),
  ...walletEntries(world),
  ...tripEntries(world),
  ...searchEntries(world),
  ...bookingEntries(world),
  ...trackingEntries(world),
  ...carEntries(world),
  ...rentalEntries(world),
  ...serviceEntries(world),
  ...chatEntries(world),
  ...reputationEntries(world),
  ...operatorEntries(world),
});
