import { useEffect } from 'react';
import { createCar } from '../../../api/cars';
import { useAutosave } from '../../../hooks/useAutosave';
import { discardCarDraft, useCarDraft } from './carDraft';
import { BLANK_CAR, type CarForm, useCarForm } from './carForm';
import { LISTING_STEPS } from './listingSteps';

interface ListingFlow {
  form: CarForm;
  step: number;
  goTo(step: number): void;
  goOn(): Promise<void>;
  publish(): Promise<void>;
}

const goTo = (step: number): void => void useCarDraft.setState({ step });

/** Walks through the steps of a new listing, keeping a draft of it all the way. */
export function useListingFlow(onPublished: () => void): ListingFlow {
  const step = useCarDraft((draft) => draft.step);
  const form = useCarForm({ ...BLANK_CAR, ...useCarDraft.getState().values });

  useAutosave(form.values, (values) => {
    const isBlank = JSON.stringify(values) === JSON.stringify(BLANK_CAR);
    useCarDraft.setState({ values: isBlank ? undefined : values });
  });

  const faultyStep = LISTING_STEPS.findIndex(({ checks }) =>
    checks.some((name) => form.bind(name).error),
  );
  useEffect(() => {
    if (faultyStep >= 0 && faultyStep < useCarDraft.getState().step) goTo(faultyStep);
  }, [faultyStep]);

  return {
    form,
    step,
    goTo,
    async goOn() {
      if (await form.check(LISTING_STEPS[step]?.checks ?? [])) goTo(step + 1);
    },
    publish: () =>
      form.submit(async (body) => {
        await createCar({ body });
        onPublished();
        discardCarDraft();
      }),
  };
}
