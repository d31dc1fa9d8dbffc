type Shape<Strings> = {
  [Key in keyof Strings]: Strings[Key] extends string ? string : Shape<Strings[Key]>;
};

/** Pairs English with Spanish, so that a missing translation fails the type check. */
export const translated = <const Strings>(en: Strings, es: Shape<Strings>) => ({ en, es });
