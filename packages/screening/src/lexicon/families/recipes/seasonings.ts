import type { Family } from '../../family';

export const seasonings: Family = [
  {
    type: 'compound',
    is: [],
    may: ['unnamed_spice'],
    entries: `
      spice; spiced; seasoned; condiment; aromatics; bouquet garni; curry, curried; vadouvan
      masala; garam masala; chaat masala, chat masala; sambar, sambhar; rasam; panch phoron
      five spice; quatre epices; ras el hanout; baharat; advieh; hawaij; berbere; mitmita
      khmeli suneli; cajun; creole; jerk; blackened; old bay; sazon; tajin; recado
      pumpkin pie spice
      blackening; tabil; tadka`,
  },
  {
    type: 'compound',
    is: [],
    may: ['unnamed_recipe'],
    entries: `
      seasoning; rub; tastemaker, taste maker; taco seasoning; fajita seasoning
      poultry seasoning; steak seasoning; grill seasoning; steakhouse; pizza seasoning`,
  },
  {
    type: 'compound',
    is: [],
    may: ['sesame', 'wheat', 'unnamed_spice'],
    entries: `
      zaatar, za atar, zatar, zahtar; shichimi, togarashi, nanami; podi
      everything seasoning, everything bagel/type/style seasoning`,
  },
  {
    type: 'compound',
    is: [],
    may: ['sesame', 'fish', 'egg', 'soy', 'wheat'],
    entries: 'furikake',
  },
  {
    type: 'compound',
    is: [],
    usually: ['sesame', 'tree_nut'],
    may: ['peanut', 'unnamed_spice'],
    entries: 'dukkah, dukka, duqqa',
  },
  {
    type: 'compound',
    is: [],
    usually: ['peanut'],
    may: ['unnamed_recipe'],
    entries: 'suya, yaji < peanut',
  },
  {
    type: 'compound',
    is: [],
    may: ['milk', 'egg', 'unnamed_spice'],
    entries: 'elote, street corn < corn',
  },
];
