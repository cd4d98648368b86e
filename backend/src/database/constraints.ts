import type { Refusal } from '@intercity/domain/refusal';

/** A `catch` handler that turns the breach of one named constraint into its refusal. */
export function onBreachOf(constraint: string, refusal: () => Refusal): (error: unknown) => never {
  return (error) => {
    throw (error as { constraint?: string }).constraint === constraint ? refusal() : error;
  };
}
