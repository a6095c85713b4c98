import type { Language } from '../language';
import { english } from './en';

export const LANGUAGES: readonly Language[] = [
  // English comes first: a text that gives no cue is read as English.
  english,
];
