import { fold } from '../../lexicon/fold';
import type { Language } from '../../lexicon/language';
import { LANGUAGES } from '../../lexicon/languages';
import type { Token } from '../words/term';

/** For each cue, the places in `LANGUAGES` of those that have it. */
let cueLanguages: Map<string, number[]> | undefined;

function languagesByCue(): Map<string, number[]> {
  if (cueLanguages) return cueLanguages;
  const byCue = new Map<string, number[]>();
  LANGUAGES.forEach(({ cues }, at) => {
    for (const cue of new Set(fold(cues).split(/[\s,]+/)))
      byCue.set(cue, [...(byCue.get(cue) ?? []), at]);
  });
  return (cueLanguages = byCue);
}

export function hasCueFor(
  language: Language,
  words: readonly Token[],
): boolean {
  const byCue = languagesByCue();
  const at = LANGUAGES.indexOf(language);
  return words.some(({ text }) => byCue.get(text)?.includes(at));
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
  const cues: number[][] = [];
  for (const { text } of words) {
    const cue = byCue.get(text);
    if (cue && !cues.includes(cue)) cues.push(cue);
  }
  if (cues.length === 0) return UNCUED;
  const counts = LANGUAGES.map(() => 0);
  for (const cue of cues)
    for (const at of cue) counts[at] = (counts[at] ?? 0) + 1;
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
