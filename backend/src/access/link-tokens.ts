import { randomBytes } from 'node:crypto';

/** The unguessable part of a link that works for whoever is sent it. */
export const newLinkToken = (): string => randomBytes(16).toString('hex');

/** Anything else may hold characters that the database cannot compare. */
export const isLinkToken = (text: string): boolean => /^[\da-f]+$/.test(text);
