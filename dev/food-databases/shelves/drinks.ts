import type { Shelf } from './shelf';

export const drinks: Shelf = {
  categories: ['beverages', 'plant-based-beverages', 'fruit-based-beverages'],
  usdaCategory: 'Fruit & Vegetable Juice, Nectars & Fruit Drinks',
  pack: 'bottle',
  products: [
    {
      barcode: '899990006013',
      name: 'Pressed Apple Juice',
      brand: 'Windfall Orchard',
      list: 'Apple juice, ascorbic acid.',
      allergens: ['none'],
      knownTo: 'both',
    },
    {
      barcode: '899990006020',
      name: 'Sparkling Lemonade',
      brand: 'Fizzwick',
      list: 'Carbonated water, cane sugar, lemon juice, citric acid, natural flavors.',
      allergens: ['none'],
    },
    {
      barcode: '899990006037',
      name: 'Concord Grape Juice',
      brand: 'Windfall Orchard',
      list: 'Grape juice, ascorbic acid, _potassium metabisulfite_.',
      allergens: ['sulphur-dioxide-and-sulphites'],
      labels: ['kosher', 'orthodox-union-kosher'],
    },
    {
      barcode: '899990006044',
      name: 'Orange Juice with Omega-3',
      brand: 'Sunward Grove',
      list: 'Orange juice, _fish_ oil (_anchovy_, _sardine_), _fish_ gelatin, tocopherols. Contains: fish.',
      allergens: ['fish'],
      knownTo: 'both',
    },
    {
      barcode: '899990006051',
      name: 'Mango Lassi',
      brand: 'Dar Zahira',
      list: 'Yogurt (_milk_, cultures), mango puree 24%, water, sugar, cardamom.',
      allergens: ['milk'],
      labels: ['vegetarian', 'halal'],
    },
    {
      barcode: '899990006068',
      name: 'Melon Banana Smoothie',
      brand: 'Sunward Grove',
      list: 'Watermelon juice, banana puree, cantaloupe, lime juice.',
      allergens: ['none'],
      labels: ['vegetarian', 'vegan'],
    },
    {
      barcode: '899990006075',
      name: 'Cranberry Cocktail',
      brand: 'Pantry Row',
      list: 'Filtered water, sugar, cranberry juice concentrate, ascorbic acid (vitamin C).',
      knownTo: 'usda',
    },
  ],
};
