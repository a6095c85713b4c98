import type { Language } from '../../language';
import { namesOf } from '../../notation';
import { names } from './names';
import { qualifiers } from './qualifiers';
import { wordings } from './wordings';

export const spanish: Language = {
  code: 'es',
  // "Rape" and "choco" are cues because English would take these seafoods for plants.
  cues: `y con sin del los las por para ingredientes contiene puede contener trazas sal azúcar agua
    aceite harina trigo leche huevo huevos polvo almidón jarabe zumo jugo levadura vinagre especias
    ajo cebolla tomate tomates manzana naranja limón fresa piña arroz maíz avena queso mantequilla
    cerdo pollo carne atún miel almendra almendras avellanas nueces cacahuetes semillas girasol
    oliva patatas garbanzos pimiento ácido extracto conservador conservante emulgente colorante
    sabor saborizante concentrado ecológico ecológica origen rape choco`,
  head: 'first',
  falseFriends: ['rape', 'choco', 'chocos', 'masa', 'oca', 'chicle'],
  endings: [
    ['s', ''],
    ['es', ''],
    ['ces', 'z'],
    ['a', 'o'],
    ['as', 'o'],
    ['esa', 'es'],
    ['esas', 'es'],
    ['ora', 'or'],
    ['oras', 'or'],
  ],
  respellings: [],
  // These keep Portuguese unread: its "maçã" is no maca, and its "peru" is a turkey.
  keepsAccents: ['água', 'maçã', 'maçãs', 'sêmola', 'perú'],
  nounsWhenAlone: namesOf(`
    tostada, tostadas, ahumados, cocido, curado, semicurado, tierno, dulce, dulces, batido, fino
    dorado, rosada, picada, molida, crocante, garrapiñados, garrapiñadas
  `),
  names,
  qualifiers,
  wordings,
};
