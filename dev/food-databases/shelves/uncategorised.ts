import type { Shelf } from './shelf';

export const uncategorised: Shelf = {
  categories: [],
  usdaCategory: null,
  pack: null,
  products: [
    {
      barcode: '899990010010',
      name: 'Roasted Chickpeas',
      brand: 'Wild Acre',
      list: 'Chickpeas, olive oil, sea salt.',
      allergens: ['none'],
    },
    {
      barcode: '899990010027',
      name: '',
      brand: 'Gannet Point',
      list: '_Sardines_, olive oil, salt.',
      allergens: ['fish'],
    },
    {
      barcode: '899990010034',
      name: 'Party Snack Mix',
      brand: 'Jolly Otter',
      list: 'See pack.',
    },
    {
      barcode: '5909990010042',
      name: 'Ogórki kiszone',
      brand: 'Spiżarnia Wilgi',
      list: 'Ogórki, woda, sól, koper, czosnek, chrzan, gorczyca.',
      lang: 'pl',
    },
    {
      barcode: '899990010058',
      name: 'Slow-Roasted Garlic, Rosemary & Cracked Black Pepper Sourdough Flatbread Crackers, Family Size',
      brand: 'The Old Millrace Stoneground Baking Company',
      list: '_Wheat_ flour, water, olive oil, roasted garlic, rosemary, sea salt, black pepper.',
      allergens: ['gluten'],
      traces: ['sesame-seeds'],
    },
  ],
};
