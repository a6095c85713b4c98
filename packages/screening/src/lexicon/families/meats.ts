import type { Family } from '../family';

export const meats: Family = [
  {
    type: 'meat',
    is: ['pork'],
    entries: 'pork, pig, porcine, swine; lard; pancetta',
  },
  {
    type: 'meat',
    is: ['meat'],
    entries: 'beef, bovine; chicken; turkey; lamb',
  },
  {
    type: 'compound',
    is: [],
    usually: ['pork'],
    from: 'vegan, vegetarian, turkey, beef, chicken',
    entries: 'bacon; ham; pepperoni',
  },
];
