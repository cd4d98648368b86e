/** A browser's back button follows the address. */
export function useBackButton(): void {}
