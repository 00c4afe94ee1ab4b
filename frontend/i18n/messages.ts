type SameKeys<English> = { [Key in keyof English]: English[Key] extends string ? string : SameKeys<English[Key]> };

/** One namespace in both languages. A key that one of them lacks is a type error. */
export const messages = <English>(both: { en: English; ja: NoInfer<SameKeys<English>> }) => both;
