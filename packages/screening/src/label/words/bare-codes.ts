import { itemAt } from '../../item-at';
import { findAdditive } from '../../lexicon/additive-codes';
import { ROLE, UNKNOWN } from '../../lexicon/entry';
import { entriesOfWord } from '../../lexicon/names';
import { vocabularyOf } from '../../lexicon/vocabulary';
import { hasRole, type Clause } from '../structure/clause';
import type { Term } from './term';

const BARE_CODE = /^[1-9]\d{2,3}$/;
const ABBREVIATION = /^(e|n|no|nr)$/;

function standsApart(neighbour: Term | undefined): boolean {
  const role = neighbour?.entry.role;
  return (
    !role ||
    role === 'class' ||
    role === 'and' ||
    role === 'or' ||
    role === 'number' ||
    role === 'additive'
  );
}

/** The stop of "INS No. 120" or "E.120" ends no sentence. */
function leadsToCode(previous: Clause | undefined): boolean {
  const last = previous?.terms.at(-1);
  return (
    previous?.zone === 'list' &&
    (last?.entry.role === 'class' || ABBREVIATION.test(last?.text ?? ''))
  );
}

/** In a list, a number on its own is an additive: "colour (120)". */
export function readBareCodes(
  clause: Clause,
  previous: Clause | undefined,
): void {
  const { terms, parent } = clause;
  terms.forEach((term, at) => {
    if (term.entry.role !== 'number' || !BARE_CODE.test(term.text)) return;
    const next = terms[at + 1];
    const followsClass =
      itemAt(terms, at - 1)?.entry.role === 'class' ||
      (parent !== null && hasRole(parent, ROLE.class));
    if (
      followsClass
        ? next?.entry.role === 'unit'
        : !standsApart(itemAt(terms, at - 1)) ||
          !standsApart(next) ||
          (clause.startsSentence && !leadsToCode(previous))
    )
      return;

    const word = findAdditive(term.text, vocabularyOf(term.language));
    const [additive] = entriesOfWord(word);
    if (word && additive) {
      term.entry = additive;
      term.sense = word.sense;
      clause.foods++;
      clause.matters = true;
    } else if (followsClass) {
      term.entry = UNKNOWN;
      clause.unknowns++;
    }
  });
}
