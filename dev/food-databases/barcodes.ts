/** Barcodes worth trying, by what they show. Tests and the welcome of `npm run dev` use them. */
export const BARCODES = {
  /** Vegan, kosher, halal and gluten-free marks, and no allergen. */
  fitsEveryone: '899990004019',
  milkChocolate: '899990001018',
  kosherDarkChocolate: '899990001025',
  mayContainPeanuts: '899990001032',
  peanutButter: '899990008017',
  wheatCookies: '899990002015',
  veganGlutenFreeCookies: '899990002022',
  porkGelatinGummies: '899990003012',
  halalGummies: '899990003029',
  unstatedGelatin: '899990003043',
  /** A clean list that only USDA knows. */
  noAllergenData: '899990004071',
  naturalFlavorsOnly: '899990006020',
  appleJuice: '899990006013',
  unreadWords: '899990009069',
  cutOffList: '899990009076',
  noList: '899990005085',
  noCategory: '899990010010',
  longName: '899990010058',
  frenchList: '3769990002087',
  germanList: '4269990001084',
  /** Only in the seeded reviewed database. */
  reviewed: '899990011017',
  notFound: '899990099992',
} as const;
