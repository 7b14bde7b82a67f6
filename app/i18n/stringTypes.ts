type ArabicPluralCategory = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type ArabicKey<Key> = Key extends `${infer Stem}_other` ? `${Stem}_${ArabicPluralCategory}` : Key;

/** The keys of `English`, with all six Arabic plural forms wherever English has `_one` and `_other`. */
export type ArabicStrings<English> = {
  [Key in keyof English as ArabicKey<Key>]: English[Key] extends string ? string : ArabicStrings<English[Key]>;
};
