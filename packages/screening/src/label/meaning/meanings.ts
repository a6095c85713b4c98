import { itemAt } from '../../item-at';
import { ALERTS, bitOf, EFFECTS, setOf } from '../../lexicon/effects';
import { kindsOf } from '../../lexicon/entry';
import type { Kind } from '../../lexicon/kinds';
import { isAmong } from '../../lexicon/names';
import { names, type Clause } from '../structure/clause';
import type { Term } from '../words/term';
import { namesItsAdditive } from './additive-classes';
import { isHarmlessHomonym } from './homonyms';
import {
  hasItsNoun,
  hasSubList,
  namesVarieties,
  subListHasBody,
} from './recipes';

/** How sure it is that the food holds a kind. Anything but `named` is a doubt at most. */
export type Certainty = 'named' | 'recipe' | 'imitated' | 'ambiguous';

const MILK_OR_EGG = setOf(['milk', 'egg']);

interface Meaning {
  kind: Kind;
  certainty: Certainty;
  /** The lexicon assumes it, for want of a source or a sub-list. */
  isGuess: boolean;
}

/** The kinds of the term at `at`, less those that its neighbours settle. */
export function meaningsOf(clause: Clause, at: number, term: Term): Meaning[] {
  const { source, origin, isShaky } = term.sourcing;
  const { role, traits } = term.entry;
  const meanings: Meaning[] = [];
  if (isHarmlessHomonym(clause, at, term)) return meanings;
  for (const own of traits.is) {
    const kind = term.form ? turn(own, clause, term.form) : own;
    if (kind)
      meanings.push({
        kind,
        certainty: certaintyOf(kind, clause, at, term),
        isGuess: false,
      });
  }
  if (role === 'class' && namesItsAdditive(clause, at, term)) return meanings;
  if (role === 'qualifier' && hasItsNoun(clause)) return meanings;

  const isListed = role === 'compound' && hasSubList(clause, at);
  // A bracket after a comma may belong to a word that was lost.
  const isStrayList = isListed && clause.endedBy === 'comma';
  const suits = origin?.entry.traits.suits;
  const settled = suits ? bitOf(suits) : 0;
  // Weak evidence clears a doubt, but only lowers a conflict to one.
  const isWeak = source
    ? isShaky && !isListed
    : isListed && !subListHasBody(clause);
  for (const kind of traits.usually) {
    if (settled && EFFECTS[kind].touches & settled) continue;
    if (!source && !isListed)
      meanings.push({
        kind,
        certainty: certaintyOf(kind, clause, at, term),
        isGuess: true,
      });
    else if (isStrayList || (isWeak && EFFECTS[kind].fails))
      meanings.push({
        kind,
        certainty: isListed ? 'recipe' : 'ambiguous',
        isGuess: true,
      });
  }
  if (clause.zone === 'print') return meanings;
  for (const kind of traits.may) {
    const { fails, touches } = EFFECTS[kind];
    const isOpen =
      !isListed ||
      isStrayList ||
      (fails & MILK_OR_EGG && namesVarieties(clause));
    if (isOpen && !(touches & settled))
      meanings.push({ kind, certainty: 'recipe', isGuess: true });
  }
  return meanings;
}

function certaintyOf(
  kind: Kind,
  clause: Clause,
  at: number,
  term: Term,
): Certainty {
  if (isImitated(clause, at, term)) return 'imitated';
  return isDisclaimed(kind, clause, at) ? 'recipe' : 'named';
}

/** "Soy-free tamari" is not made to the usual recipe. The claim clears nothing, but leaves a doubt. */
function isDisclaimed(
  kind: Kind,
  { denials, terms }: Clause,
  at: number,
): boolean {
  if (denials === 0 || terms[at]?.entry.role !== 'compound') return false;
  const claimed = itemAt(terms, at - 2);
  return (
    itemAt(terms, at - 1)?.entry.role === 'free' &&
    claimed?.denied === true &&
    !isAmong(claimed.entry, 'lactose, gluten') &&
    kindsOf(claimed.entry).some(
      (own) => EFFECTS[own].fails & EFFECTS[kind].fails & ALERTS,
    )
  );
}

/** What a form makes of its source: soy becomes soy oil, unless the oil is unrefined. */
function turn(kind: Kind, clause: Clause, form: Term): Kind | null {
  const turned = form.entry.traits.turns?.[kind];
  if (turned === undefined || clause.zone === 'statement') return kind;
  // "(Wheat)" is how a label declares an allergen, and a declaration is never cleared.
  if (turned === 'wheat_sugar' && form.start < clause.start)
    return 'declared_wheat_sugar';
  // "Vinegar (rum)" may have had it added.
  if (
    kind === 'alcohol' &&
    form.start < clause.start &&
    !names(clause, 'cider, spirit, alcohol')
  )
    return 'carrier_alcohol';
  const isOil = turned === 'soy_oil' || turned === 'peanut_oil';
  return isOil &&
    [clause, clause.parent].some((said) => names(said, 'unrefined, roasted'))
    ? kind
    : turned;
}

/** "Butter flavor", "arôme de beurre". A natural chicken flavor, though, is made of chicken. */
function isImitated({ terms }: Clause, at: number, term: Term): boolean {
  const next = terms[at + 1];
  if (term.language.head === 'last' || next?.gap === 'joined') {
    return (
      next !== undefined &&
      next.entry.traits.imitates &&
      !term.entry.traits.imitates &&
      itemAt(terms, at - 1)?.entry.id !== 'natural'
    );
  }
  const before = itemAt(
    terms,
    itemAt(terms, at - 1)?.entry.role === 'of' ? at - 2 : at - 1,
  );
  return before?.entry.traits.imitates ?? false;
}
