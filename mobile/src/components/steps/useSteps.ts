import { useState } from 'react';
import type { Form } from '../../hooks/useForm';

export interface Steps<Step> {
  all: Step[];
  /** The steps that led here, with the current one last. */
  trail: Step[];
  current: Step;
  /** Opened from the last step, to which it returns. */
  isCorrection: boolean;
  open(step: Step): void;
  goBack(): void;
  /** Moves on if this step's fields are right, and shows their errors if not. */
  finish(): Promise<void>;
}

/** Walks through a long form. `fieldsOf` lists the steps in order, with the fields that each checks. */
export function useSteps<Typed, Step extends string>(
  form: Form<Typed>,
  fieldsOf: Record<Step, (keyof Typed & string)[]>,
  initialTrail: NoInfer<Step>[],
): Steps<Step> {
  const [trail, setTrail] = useState(initialTrail);
  const all = Object.keys(fieldsOf) as Step[];
  const current = trail.at(-1) as Step;
  const isCorrection = trail.at(-2) === all.at(-1);
  const open = (step: Step): void => setTrail([...trail, step]);
  const goBack = (): void => setTrail(trail.slice(0, -1));

  const finish = async (): Promise<void> => {
    if (!(await form.check(fieldsOf[current]))) return;
    if (isCorrection) goBack();
    else open(all[all.indexOf(current) + 1] as Step);
  };
  return { all, trail, current, isCorrection, open, goBack, finish };
}
