import type { Shelf } from './shelf';

export const sauces: Shelf = {
  categories: ['condiments', 'sauces'],
  usdaCategory: 'Sauces/Spreads/Dips/Condiments',
  pack: 'bottle',
  products: [
    {
      barcode: '899990009014',
      name: 'Tomato Ketchup',
      brand: 'Copper Ridge',
      list: 'Tomato paste, water, sugar, distilled vinegar, salt, onion powder, cloves.',
      allergens: ['none'],
      labels: ['kosher', 'orthodox-union-kosher', 'no-gluten'],
      knownTo: 'both',
    },
    {
      barcode: '899990009021',
      name: 'Brewed Soy Sauce',
      brand: 'Lotus Wharf',
      list: 'Water, _soybeans_, _wheat_, salt, alcohol.',
      allergens: ['gluten', 'soybeans'],
      labels: ['vegetarian', 'vegan'],
    },
    {
      barcode: '899990009038',
      name: 'Real Mayonnaise',
      brand: 'Ladle & Lark',
      list: 'Canola oil, water, _egg_ yolks, distilled vinegar, salt, sugar, _mustard_ flour, lemon juice concentrate.',
      allergens: ['eggs', 'mustard'],
      labels: ['vegetarian'],
      knownTo: 'both',
    },
    {
      barcode: '899990009045',
      name: 'Worcestershire Sauce',
      brand: 'Glen Arrow',
      list: 'Malt vinegar (_barley_), molasses, sugar, salt, _anchovies_ (_fish_), tamarind, onions, garlic, spices.',
      allergens: ['fish', 'gluten'],
    },
    {
      barcode: '899990009052',
      name: 'Basil Pesto',
      brand: 'Forno Velluti',
      list: 'Basil 35%, olive oil, _cashews_, Parmesan _cheese_ (_milk_, salt, rennet), pine nuts, garlic, salt.',
      allergens: ['milk', 'nuts'],
    },
    {
      barcode: '899990009069',
      name: 'Island Pepper Sauce',
      brand: 'Casa Brisa',
      list: 'Water, chili peppers, distilled vinegar, zorvani leaf, salt, kelbrax, garlic.',
    },
    {
      barcode: '899990009076',
      name: 'Sweet Chili Sauce',
      brand: 'Lotus Wharf',
      list: 'Sugar, water, pickled red chili (chili, salt, vinegar), garlic, thickener (modified tapioca',
    },
    {
      barcode: '899990009083',
      name: 'Oyster Sauce',
      brand: 'Pantry Row',
      list: 'Water, sugar, salt, oyster extract (oysters, water, salt), modified corn starch, wheat flour, caramel color.',
      knownTo: 'usda',
    },
  ],
};
