/** The keys of an English catalog, with any text. */
export type Translation<Catalog> = {
  [Key in keyof Catalog]: Catalog[Key] extends string ? string : Translation<Catalog[Key]>;
};
