import type { Language } from '../../language';
import { namesOf } from '../../notation';
import { names } from './names';
import { qualifiers } from './qualifiers';
import { wordings } from './wordings';

export const italian: Language = {
  code: 'it',
  cues: `di con senza della delle prodotto ingredienti contiene può contenere tracce sale zucchero
    acqua olio farina grano frumento latte uova uovo burro panna polvere amido sciroppo succo
    lievito aceto spezie aglio cipolla pomodoro pomodori mela mele arancia limone fragole frutta
    riso avena orzo formaggio caglio suino pollo carne tonno miele mandorle nocciole noci arachidi
    soia girasole oliva patate fagioli ceci piselli caffè cioccolato acido estratto aromi naturale
    conservante emulsionante colorante concentrato biologico biologica origine`,
  head: 'first',
  falseFriends: ['oca', 'cremini', 'confetti'],
  // A word's own gender comes first, so that "polpe" are pulps and "polpi" octopuses.
  endings: [
    ['che', 'ca'],
    ['ghe', 'ga'],
    ['chi', 'co'],
    ['ghi', 'go'],
    ['ce', 'cia'],
    ['ge', 'gia'],
    ['e', 'a'],
    ['i', 'e'],
    ['i', 'o'],
    ['i', 'io'],
    ['a', 'o'],
    ['e', 'o'],
    ['che', 'co'],
    ['ghe', 'go'],
  ],
  respellings: [],
  keepsAccents: ['è', 'perù', 'però'],
  nounsWhenAlone: namesOf(`
    crudo, cotto, amaro, dolce, dolci, croccante, affettato, affettati, pestato, macinato
    brasato, bollito, lesso
  `),
  names,
  qualifiers,
  wordings,
};
