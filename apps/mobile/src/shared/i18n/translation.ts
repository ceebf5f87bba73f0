type KeysFor<Key, Form extends string> = Key extends `${infer Stem}_other`
  ? `${Stem}_${Form}`
  : Key;

/** Every English key, and each counted text in all of a language's plural forms. */
type Translation<English, Form extends string> = {
  [Key in keyof English as KeysFor<Key, Form>]: English[Key] extends string
    ? string
    : Translation<English[Key], Form>;
};

export type Finnish<English> = Translation<English, 'one' | 'other'>;

/** Counts are whole numbers, so the form for fractions (`many`) is left out. */
export type Lithuanian<English> = Translation<English, 'one' | 'few' | 'other'>;
