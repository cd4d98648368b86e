import { Refusal } from '@intercity/domain/refusal';

/** People try things with the sample accounts. Whatever a rule now forbids is left out. */
export async function unlessRefused(step: () => Promise<unknown>): Promise<void> {
  try {
    await step();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}
