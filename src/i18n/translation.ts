type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type ArabicKey<Key> = Key extends `${infer Base}_${PluralForm}` ? `${Base}_${PluralForm}` : Key;

/** The keys of the English `Source`, with all six Arabic forms for each plural. */
export type ArabicTranslation<Source> = {
  [Key in keyof Source as ArabicKey<Key>]: Source[Key] extends string
    ? string
    : ArabicTranslation<Source[Key]>;
};
