import { useRef, useState } from 'react';
import { type StoreApi, useStore } from 'zustand';
import { useAutosave } from '../../hooks/useAutosave';
import type { Form } from '../../hooks/useForm';
import type { Steps } from './useSteps';

/** How far someone has come in a form of several steps. */
export interface Draft<Typed, Step> {
  values: Typed;
  trail: Step[];
  /** What it began from, such as a route or an earlier trip. */
  source?: string;
}

export type DraftStore<Typed, Step> = StoreApi<{ draft?: Draft<Typed, Step> }>;

export const useHasDraft = <Typed, Step>(store: DraftStore<Typed, Step>): boolean =>
  useStore(store, ({ draft }) => draft !== undefined);

/** The saved draft, unless the person has asked to begin from something else. */
export function useResumedDraft<Typed, Step>(
  store: DraftStore<Typed, Step>,
  fresh: NoInfer<Draft<Typed, Step>>,
): Draft<Typed, Step> {
  const [start] = useState(() => {
    const { draft } = store.getState();
    if (!draft || (fresh.source && fresh.source !== draft.source)) return fresh;
    // An update of the app may have added fields since.
    return { ...draft, values: { ...fresh.values, ...draft.values } };
  });
  return start;
}

/** Saves from the first change on, so that merely opening the form replaces no draft. */
export function useDraftSaving<Typed, Step>(
  store: DraftStore<Typed, Step>,
  start: Draft<Typed, Step>,
  { values }: Form<Typed>,
  { trail }: Steps<Step>,
): void {
  const hasOpened = useRef(false);
  useAutosave({ ...start, values, trail }, (draft) => {
    if (hasOpened.current) store.setState({ draft });
    hasOpened.current = true;
  });
}
