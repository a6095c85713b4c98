import type { Language } from '../../language';
import { names } from './names';
import { qualifiers } from './qualifiers';
import { wordings } from './wordings';

export const spanish: Language = {
  code: 'es',
  cues: `y con sin del los las ingredientes contiene puede contener trazas sal azúcar agua aceite harina trigo
    leche huevo huevos polvo almidón jarabe zumo jugo levadura vinagre especias ajo cebolla tomate tomates
    manzana naranja limón fresa piña arroz maíz avena queso mantequilla cerdo pollo carne atún miel almendra
    almendras avellanas nueces cacahuetes semillas girasol oliva patatas garbanzos pimiento ácido extracto
    conservador conservante emulgente colorante sabor saborizante concentrado ecológico ecológica origen`,
  head: 'first',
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
  // "Água" is Portuguese, and so is "peru" for a turkey: both must stay unread.
  keepsAccents: ['água', 'perú'],
  names,
  qualifiers,
  wordings,
};
