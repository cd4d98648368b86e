import { useState } from 'react';
import { draftOr } from '../../hooks/useDraft';

/** How far someone has come in a form of several steps. */
export interface StepDraft<Typed = object, Step = string> {
  values: Typed;
  trail: Step[];
  /** What it began from, such as a route or an earlier trip. */
  source?: string;
}

/** The saved draft, unless the person has asked to begin from something else. */
export function useResumedDraft<Typed, Step>(
  key: string,
  fresh: StepDraft<Typed, Step>,
): StepDraft<Typed, Step> {
  const [start] = useState(() => {
    const draft = draftOr(key, fresh);
    if (fresh.source && fresh.source !== draft.source) return fresh;
    // An update of the app may have added fields since.
    return { ...draft, values: { ...fresh.values, ...draft.values } };
  });
  return start;
}
