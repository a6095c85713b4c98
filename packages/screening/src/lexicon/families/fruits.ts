import type { Family } from '../family';

export const fruits: Family = [
  { type: 'fruit', is: ['grape'], entries: 'grape' },
  {
    type: 'fruit',
    is: [],
    entries: `
      apple; crab apple; pear; cherry; peach; plum; apricot; nectarine; kiwi; orange
      banana; plantain; melon; cantaloupe; honeydew; watermelon; coconut; palm; olive`,
  },
];
