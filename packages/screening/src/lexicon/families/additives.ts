import type { Family } from '../family';
import { FAT_SOURCES } from './forms';

export const additives: Family = [
  {
    type: 'additive',
    is: [],
    entries: 'citric acid, e330; monosodium glutamate, msg, e621',
  },
  {
    type: 'additive',
    is: ['insect'],
    entries: 'carmine, cochineal, natural red 4, e120',
  },
  {
    type: 'additive',
    is: ['sulphite'],
    entries: 'sulfite; sulfur dioxide, e220',
  },
  {
    type: 'additive',
    is: [],
    usually: ['unsourced_fat'],
    from: FAT_SOURCES,
    entries: `
      glycerin, glycerine, glycerol, e422
      mono and diglycerides, mono and? diglycerides of fatty acids, e471`,
  },
  {
    type: 'additive',
    is: [],
    usually: ['unsourced_enzyme'],
    from: '@origin, @microbe',
    entries: 'enzyme; lipase',
  },
  {
    type: 'additive',
    is: ['cheese'],
    usually: ['unsourced_rennet'],
    from: '@origin, @microbe',
    entries: 'rennet',
  },
  {
    type: 'additive',
    is: ['natural_flavor'],
    imitates: true,
    entries: 'flavor, flavoring',
  },
  {
    type: 'additive',
    is: [],
    imitates: true,
    entries: 'artificial flavor/flavoring',
  },
  {
    type: 'additive',
    is: ['natural_flavor'],
    entries: 'natural and artificial flavor/flavoring',
  },
  {
    type: 'class',
    is: [],
    usually: ['maybe_animal'],
    from: '@origin',
    entries: 'emulsifier; gelling agent; glazing agent',
  },
  { type: 'class', is: [], entries: 'acidity regulator; color' },
];
