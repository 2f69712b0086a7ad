/** The keys of `English`, so that a missing or surplus translation is a type error. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};
