import type { Product } from '@meercart/shared';
import { hasUnreadWords, type LabelReading } from '../label/read-label';
import { unreadSpansOf } from '../label/wording';
import { quote } from '../label/words/markup';
import type { Finding, FindingCause, Span } from '../screening';
import { gapFinding, joined, NO_FINDINGS } from './findings';

/** The doubts that come of missing data. Each list holds the one before it. */
export interface Gaps {
  /** What is wrong with the text as a whole, which no mark vouches for. */
  despiteMark: readonly Finding[];
  /** With the unread words of the list or of a "Contains" statement. */
  forAny: readonly Finding[];
  /** With what else keeps any allergen from being cleared. */
  forAllergens: readonly Finding[];
  withoutAllergenData: readonly Finding[];
}

const NO_ALLERGEN_DATA = [gapFinding('no_allergen_data')];

export function gapsOf(
  reading: LabelReading,
  product: Product,
  unreadTags: readonly string[],
): Gaps {
  const { text, clauses, problem } = reading;
  const unread: Finding[] = [];
  const ofAllergens = unreadTags.map((words) =>
    gapFinding('unread_tag', words),
  );
  if (product.isPartial) ofAllergens.push(gapFinding('partial_record'));
  for (const span of reading.vagueWarnings) {
    ofAllergens.push({
      ...quotedGap('may_contain', text, span),
      explanation: 'unnamed_allergen',
    });
  }
  if (reading.unread.length > 0) {
    for (const clause of clauses.filter(hasUnreadWords)) {
      const findings = clause.zone === 'traces' ? ofAllergens : unread;
      for (const span of unreadSpansOf(clause))
        findings.push(quotedGap('unread', text, span));
    }
  }

  const despiteMark = problem ? [gapFinding(problem)] : NO_FINDINGS;
  const forAny =
    problem === 'unsupported_language'
      ? despiteMark
      : joined(despiteMark, unread);
  const forAllergens = joined(forAny, ofAllergens);
  return {
    despiteMark,
    forAny,
    forAllergens,
    withoutAllergenData: joined(forAllergens, NO_ALLERGEN_DATA),
  };
}

function quotedGap(cause: FindingCause, text: string, span: Span): Finding {
  return gapFinding(cause, quote(text.slice(span.start, span.end)), span);
}
