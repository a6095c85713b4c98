import type { Language } from '../language';
import { german } from './de';
import { english } from './en';
import { spanish } from './es';
import { french } from './fr';
import { italian } from './it';
import { dutch } from './nl';

export const LANGUAGES: readonly Language[] = [
  // English comes first: a text that gives no cue is read as English.
  english,
  french,
  german,
  spanish,
  italian,
  dutch,
];
