import type { Family } from '../../family';
import { parts } from './parts';
import { places } from './places';
import { preparations } from './preparations';
import { processes } from './processes';
import { purposes } from './purposes';
import { qualities } from './qualities';
import { tellingWords } from './telling-words';

export const descriptions: readonly Family[] = [
  parts,
  places,
  preparations,
  processes,
  purposes,
  qualities,
  tellingWords,
];
