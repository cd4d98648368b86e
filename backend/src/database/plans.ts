/**
 * `ANY` of a parameter that lists ids. The subquery hides the list's length from the planner, which
 * would otherwise plan the statement afresh for every short list.
 */
export const anyIdOf = (parameter: string): string => `ANY((SELECT ${parameter}::uuid[])::uuid[])`;
