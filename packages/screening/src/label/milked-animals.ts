import type { Role } from '../lexicon/entry';
import { entriesNamed } from '../lexicon/names';
import type { Term } from './terms';

const MILKED = /^(cow|goat|sheep|buffalo)\b/;
const BEFORE_ANIMAL: readonly Role[] = ['of', 'qualifier', 'number', 'unit'];
const BETWEEN_ANIMALS: readonly Role[] = [
  'and',
  'or',
  'comma',
  'open',
  'close',
];

/** Reads the animals of "leche cruda de vaca, oveja y cabra" as their milk, and not as meat. */
export function readMilkedAnimals(terms: readonly Term[]): void {
  let follows: 'dairy' | 'animal' | null = null;
  for (const term of terms) {
    const { role } = term.entry;
    if (!follows && !isDairy(term)) continue;
    const animal = MILKED.exec(term.sense?.english ?? '')?.[0];
    if (term.language.head !== 'first') {
      follows = null;
    } else if (animal) {
      if (role === 'meat')
        term.entry = entriesNamed(`${animal} milk`)[0] ?? term.entry;
      follows = 'animal';
    } else if (isDairy(term)) {
      follows = 'dairy';
    } else if (
      !BEFORE_ANIMAL.includes(role) &&
      !(follows === 'animal' && BETWEEN_ANIMALS.includes(role))
    ) {
      follows = null;
    }
  }
}

function isDairy({ entry: { role, traits } }: Term): boolean {
  const kinds = role === 'lookalike' ? traits.usually : traits.is;
  return kinds.includes('milk') || kinds.includes('low_lactose_milk');
}
