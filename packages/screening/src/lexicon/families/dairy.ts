import type { Family } from '../family';

export const dairy: Family = [
  {
    type: 'dairy',
    is: ['milk'],
    entries: 'dairy; buttermilk; lactose, milk sugar; kefir',
  },
  { type: 'dairy', is: ['milk', 'whey'], entries: 'whey' },
  {
    type: 'dairy',
    is: ['low_lactose_milk'],
    entries: 'ghee; casein; caseinate',
  },
  {
    type: 'compound',
    is: ['milk'],
    may: ['soy'],
    entries: 'milk chocolate; white chocolate',
  },
  {
    type: 'compound',
    is: ['milk', 'cheese'],
    may: ['unsourced_rennet'],
    entries: 'cheese; ricotta; mozzarella',
  },
  {
    type: 'compound',
    is: ['low_lactose_milk', 'cheese'],
    may: ['unsourced_rennet'],
    entries: 'hard cheese; cheddar',
  },
  {
    type: 'compound',
    is: ['low_lactose_milk', 'cheese', 'animal_rennet'],
    entries: 'parmigiano reggiano',
  },
];
