import { isAlertCode, type AlertCode, type Product } from '@meercart/shared';
import { readLabel } from '../label/read-label';
import { hasRole } from '../label/structure/clause';
import { ALERTS, EFFECTS } from '../lexicon/effects';
import { ROLE } from '../lexicon/entry';
import type { Kind } from '../lexicon/kinds';
import type { Clue } from './findings';

const TAG_KINDS: Record<AlertCode, readonly Kind[]> = {
  milk: ['milk'],
  egg: ['egg'],
  fish: ['fish', 'unnamed_species'],
  shellfish: ['crustacean'],
  tree_nut: ['tree_nut'],
  peanut: ['peanut'],
  wheat: ['wheat'],
  soy: ['soy'],
  sesame: ['sesame'],
  celery: ['celery'],
  mustard: ['mustard'],
  lupin: ['lupin'],
  mollusc: ['mollusc'],
  sulphite: ['sulphite'],
  gluten: ['gluten'],
};
const LANGUAGE_PREFIX = /^[a-z]{2}:/;

export interface TagReading {
  clues: Clue[];
  /** The free-text tags that could not be read. */
  unread: string[];
}

export function readTags({ allergenTags, traceTags }: Product): TagReading {
  const reading: TagReading = { clues: [], unread: [] };
  for (const tag of allergenTags) readTag(tag, false, reading);
  for (const tag of traceTags) readTag(tag, true, reading);
  return reading;
}

function readTag(
  tag: string,
  isTraceTag: boolean,
  { clues, unread }: TagReading,
): void {
  if (tag === 'none') return;
  const words = tag
    .replace(LANGUAGE_PREFIX, '')
    .replace(/[_-]/g, ' ')
    .toLowerCase();
  const quotation = { ingredient: words, inEnglish: null, span: null };
  const add = (kind: Kind, isTrace: boolean, isGuess: boolean) =>
    clues.push({
      kind,
      effects: EFFECTS[kind],
      affects: EFFECTS[kind].touches & (isTrace ? ALERTS : ~0),
      cause: isTrace ? 'may_contain' : 'tag',
      weakness: isTrace ? 'may_contain' : isGuess ? 'recipe' : null,
      isPlain: true,
      quotation,
    });

  if (isAlertCode(tag)) {
    for (const kind of TAG_KINDS[tag]) add(kind, isTraceTag, false);
    return;
  }
  const { mentions, clauses } = readLabel(words);
  for (const { kind, certainty, clause } of mentions) {
    add(kind, isTraceTag || clause.zone === 'traces', certainty !== 'named');
  }
  if (
    clauses.length === 0 ||
    clauses.some(
      (clause) =>
        clause.unknowns > 0 ||
        clause.zone === 'aside' ||
        hasRole(clause, ROLE.placeholder),
    )
  )
    unread.push(words);
}
