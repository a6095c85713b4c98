import { itemAt } from '../../item-at';
import { createSense } from '../../lexicon/definitions';
import type { Role } from '../../lexicon/entry';
import { entriesNamed } from '../../lexicon/names';
import type { Term } from '../words/term';

const MILKED = /^(cow|goat|sheep|buffalo)\b/;
const BEFORE_ANIMAL: readonly Role[] = [
  'of',
  'qualifier',
  'number',
  'unit',
  'open',
  'close',
];
const BETWEEN_ANIMALS: readonly Role[] = ['and', 'or', 'comma'];

/** Reads the animals of "leche cruda de vaca, oveja y cabra" as their milk, and not as meat. */
export function readMilkedAnimals(terms: readonly Term[]): void {
  let follows: 'dairy' | 'animal' | null = null;
  terms.forEach((term, at) => {
    if (!follows && !isDairy(term)) return;
    const { role } = term.entry;
    const animal = MILKED.exec(term.sense?.english ?? '')?.[0];
    if (term.language.head !== 'first') {
      follows = null;
    } else if (animal) {
      if (role === 'meat') readAsMilk(term, animal);
      follows = 'animal';
    } else if (isDairy(term)) {
      follows = itemAt(terms, at - 1)?.entry.id === 'cow' ? 'animal' : 'dairy';
    } else if (
      !BEFORE_ANIMAL.includes(role) &&
      !(follows === 'animal' && BETWEEN_ANIMALS.includes(role))
    ) {
      follows = null;
    }
  });
}

function readAsMilk(term: Term, animal: string): void {
  const entries = entriesNamed(`${animal} milk`);
  term.entry = entries.at(-1) ?? term.entry;
  term.sense = createSense(animal, [term.text], entries);
}

function isDairy({ entry: { role, traits, hasKinds } }: Term): boolean {
  if (!hasKinds) return false;
  const kinds = role === 'lookalike' ? traits.usually : traits.is;
  return kinds.includes('milk') || kinds.includes('low_lactose_milk');
}
