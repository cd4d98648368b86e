import { useSavedDraft } from '../../../hooks/useDraft';

/** Names the listing being written. Its photos are already on the server. */
export const CAR_DRAFT = 'car';

export const useHasCarDraft = (): boolean => useSavedDraft(CAR_DRAFT) !== undefined;
