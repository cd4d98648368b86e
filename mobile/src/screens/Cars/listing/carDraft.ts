import { type DraftStore, useHasDraft } from '../../../components/steps/drafts';
import { createAccountStore } from '../../../storage/accountStore';
import type { TypedCar } from './carForm';
import type { ListingStep } from './listingSteps';

/** The listing being written. Its photos are already on the server. */
export const carDrafts: DraftStore<TypedCar, ListingStep> = createAccountStore('carDraft', {});

export const useHasCarDraft = (): boolean => useHasDraft(carDrafts);
