import {
  NOT_LATIN,
  OTHER_LANGUAGE_LETTERS,
} from '../../lexicon/languages/other';
import type { LabelProblem } from '../../screening';
import { isCue, isNeighbourLanguage } from '../language/neighbour-languages';
import type { Clause } from '../structure/clause';
import { isPanel } from '../structure/other-print';
import type { Term } from '../words/term';
import { isCutOff } from './cut-off';

/** Below this share of unknown words, a foreign word or two is just an unread ingredient. */
const FOREIGN_SHARE = 0.3;
/** Camera noise can look foreign here and there, but not as often as this. */
const CUED_SHARE = 0.025;
/** A list this short can be in another language, and yet have no unknown word. */
const FEW_FOODS = 4;

export function problemOf(clauses: readonly Clause[]): LabelProblem | null {
  let foods = 0;
  let unknowns = 0;
  for (const clause of clauses) {
    if (clause.zone !== 'list') continue;
    foods += clause.foods;
    unknowns += clause.unknowns;
  }
  if (foods + unknowns === 0 || isPanel(clauses)) return 'no_list';
  if (unknowns > (unknowns + foods) * FOREIGN_SHARE) {
    const foreign = clauses.reduce(
      (count, { terms }) => count + terms.filter(isForeign).length,
      0,
    );
    if (foreign > unknowns * CUED_SHARE) return 'unsupported_language';
  }
  if (isNeighbourLanguage(clauses)) return 'unsupported_language';
  if (foods <= FEW_FOODS && clauses.some(namesForeignFood))
    return 'unsupported_language';
  return isCutOff(clauses) ? 'cut_off' : null;
}

function isForeign(term: Term): boolean {
  return (
    isCue(term) ||
    (term.entry.role === 'unknown' &&
      (NOT_LATIN.test(term.text) || OTHER_LANGUAGE_LETTERS.test(term.accented)))
  );
}

/** Without its accents, Portuguese "maçã" would be taken for maca. */
function namesForeignFood({ zone, terms }: Clause): boolean {
  return (
    zone === 'list' &&
    terms.some(
      ({ entry, accented }) =>
        entry.isFood && OTHER_LANGUAGE_LETTERS.test(accented),
    )
  );
}
