interface Tree {
  [key: string]: string | Tree;
}

type PluralsOf<Key, Forms extends string> = Key extends `${infer Stem}_other` ? `${Stem}_${Forms}` : never;

/** The keys of the English strings, with the plural forms that this language adds. */
type Translation<English, Forms extends string = never> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key], Forms>;
} & Record<PluralsOf<keyof English, Forms>, string>;

interface Strings<English> {
  en: English;
  et: Translation<NoInfer<English>>;
  ru: Translation<NoInfer<English>, 'few' | 'many'>;
}

/** A feature's words. A string missing from any language fails the build. */
export function defineStrings<const English extends Tree>(strings: Strings<English>): Strings<English> {
  return strings;
}
