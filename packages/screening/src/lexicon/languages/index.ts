import type { Language } from '../language';
import { german } from './de';
import { english } from './en';
import { french } from './fr';
import { dutch } from './nl';

export const LANGUAGES: readonly Language[] = [
  // English comes first: a text that gives no cue is read as English.
  english,
  french,
  german,
  dutch,
];
