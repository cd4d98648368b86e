import { createAccountStore } from '../../../storage/accountStore';
import type { TypedCar } from './carForm';

/** The listing being written. Its photos are already on the server. */
export const useCarDraft = createAccountStore<{ step: number; values?: TypedCar }>('carDraft', {
  step: 0,
});

export const useHasCarDraft = (): boolean => useCarDraft(({ values }) => values !== undefined);

export const discardCarDraft = (): void => useCarDraft.setState({ step: 0 }, true);
