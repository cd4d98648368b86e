/** The link that the navigator starts from. */
export const startingLink = (openLink: string | null): string | null => openLink;
