import { fold } from '../../lexicon/fold';
import type { Language } from '../../lexicon/language';
import { LANGUAGES } from '../../lexicon/languages';
import type { Token } from '../words/term';

let cueLanguages: Map<string, Language[]> | undefined;

function languagesByCue(): Map<string, Language[]> {
  if (!cueLanguages) {
    cueLanguages = new Map();
    for (const language of LANGUAGES) {
      for (const cue of new Set(fold(language.cues).split(/[\s,]+/))) {
        cueLanguages.set(cue, [...(cueLanguages.get(cue) ?? []), language]);
      }
    }
  }
  return cueLanguages;
}

export interface MostCued {
  languages: readonly Language[];
  /** How many different cues each of them has. */
  count: number;
}

const UNCUED: MostCued = { languages: [], count: 0 };

/** The languages that the words hold most cues for. */
export function mostCued(words: readonly Token[]): MostCued {
  const byCue = languagesByCue();
  // Each cue has a list of its own, so a cue that is repeated counts once.
  const cues: Language[][] = [];
  for (const { text } of words) {
    const cue = byCue.get(text);
    if (cue && !cues.includes(cue)) cues.push(cue);
  }
  if (cues.length === 0) return UNCUED;
  const counts = LANGUAGES.map((language) =>
    cues.reduce((count, cue) => count + Number(cue.includes(language)), 0),
  );
  const count = Math.max(...counts);
  return {
    languages: LANGUAGES.filter((_, at) => counts[at] === count),
    count,
  };
}

export function withAtLeast(
  fewest: number,
  { languages, count }: MostCued,
): readonly Language[] {
  return count < fewest ? [] : languages;
}
