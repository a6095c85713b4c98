/** Single words and abbreviations that stand for several entries. */
export const names = `
  corn starch: cornstarch, cornflour
  almond milk: almondmilk
`;
