import type { Shelf } from './shelf';

export const candy: Shelf = {
  categories: ['snacks', 'sweet-snacks', 'confectioneries', 'candies'],
  usdaCategory: 'Candy',
  pack: 'bag',
  products: [
    {
      barcode: '899990003012',
      name: 'Gummy Bears',
      brand: 'Jolly Otter',
      list: 'Glucose syrup, sugar, pork gelatin, dextrose, citric acid, black carrot juice concentrate, carnauba wax.',
      allergens: ['none'],
      knownTo: 'both',
    },
    {
      barcode: '899990003029',
      name: 'Fruit Gummies',
      brand: 'Dar Zahira',
      list: 'Glucose syrup, sugar, beef gelatin, citric acid, grape juice concentrate, turmeric, carnauba wax.',
      allergens: ['none'],
      labels: ['halal', 'islamic-food-and-nutrition-council-of-america'],
    },
    {
      barcode: '899990003036',
      name: 'Sour Berry Stars',
      brand: 'Clearmeadow',
      list: 'Tapioca syrup, cane sugar, pectin, citric acid, sodium citrate, blueberry juice concentrate.',
      allergens: ['none'],
      labels: ['vegetarian', 'vegan', 'kosher', 'star-k-kosher', 'no-gluten'],
      knownTo: 'both',
    },
    {
      barcode: '899990003043',
      name: 'Campfire Marshmallows',
      brand: 'Jolly Otter',
      list: 'Corn syrup, sugar, dextrose, modified corn starch, water, gelatin, tetrasodium pyrophosphate.',
      knownTo: 'both',
    },
    {
      barcode: '899990003050',
      name: 'Strawberry Jelly Beans',
      brand: 'Tuppence Lane',
      list: 'Sugar, corn syrup, modified corn starch, strawberry puree, citric acid, carmine, beeswax, shellac.',
      allergens: ['none'],
    },
    {
      barcode: '899990003067',
      name: 'Soft Black Licorice',
      brand: 'Glen Arrow',
      list: 'Molasses, _wheat_ flour, licorice extract, anise oil.',
      allergens: ['gluten'],
      labels: ['vegetarian', 'vegan'],
    },
    {
      barcode: '899990003074',
      name: 'Butter Toffee',
      brand: 'Pantry Row',
      list: 'Sugar, corn syrup, butter (cream, salt), sweetened condensed milk (milk, sugar), salt, soy lecithin. Contains: milk, soy.',
      knownTo: 'usda',
    },
  ],
};
