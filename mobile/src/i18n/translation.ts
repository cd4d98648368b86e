type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type ArabicKey<Key> = Key extends `${infer Stem}_other` ? `${Stem}_${PluralForm}` : Key;

export type Arabic<English> = {
  [Key in keyof English as ArabicKey<Key>]: English[Key] extends string
    ? string
    : Arabic<English[Key]>;
};

/** An area in Arabic: every English key, all six forms of each plural, and every error. */
export type Translation<English, Errors> = Arabic<English> & {
  errors: Record<keyof Errors, string>;
};
