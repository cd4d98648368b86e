/** A phase of a rental that is explained to the renter and the owner in the same words. */
export function forBothSides<const Title extends string, const Text extends string>(
  title: Title,
  text: Text,
): { title: Title; renter: Text; owner: Text } {
  return { title, renter: text, owner: text };
}
