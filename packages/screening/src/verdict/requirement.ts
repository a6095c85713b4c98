import {
  DIETS,
  FAITHS,
  type Profile,
  type Requirement,
} from '@meercart/shared';
import { ALERTS, bitOf, setOf, type RequirementSet } from '../lexicon/effects';
import type { Finding, RequirementResult, Span } from '../screening';
import { findAvoided } from './avoid-list';
import type { Evidence } from './evidence';
import {
  conflictsOf,
  findingOf,
  gapFinding,
  joined,
  MARK_FINDING,
  NO_FINDINGS,
} from './findings';
import { findMixtures } from './kosher-mixtures';
import { markSettles } from './marks';

const FAITH_RULES = setOf(FAITHS);
/** The requirements whose mark vouches for a few unread words. */
const VOUCHING = setOf([...FAITHS, ...DIETS]);
const NO_MARK = [gapFinding('no_mark')];
const MARKED = [MARK_FINDING];

/** A result holds only the findings that decide it: a conflict leaves nothing to doubt. */
export function judgeRequirement(
  evidence: Evidence,
  profile: Profile,
  requirement: Requirement,
): RequirementResult {
  const bit = bitOf(requirement);
  const hasMark = (evidence.marks.source & bit) !== 0;
  let others = NO_FINDINGS;
  if (requirement === 'avoid')
    others = findAvoided(evidence.reading, profile.avoidList);
  else if (requirement === 'kosher')
    others = findMixtures(evidence.clues, hasMark);

  let conflicts = NO_FINDINGS;
  if (evidence.conflicts & bit)
    conflicts = weighClues(evidence, profile, bit, true);
  if (others.length > 0)
    conflicts = joined(conflicts, others.filter(isConcern));
  if (conflicts.length > 0)
    return { requirement, status: 'conflict', findings: conflicts };

  let findings = joined(others, gapsFor(evidence, bit));
  if (evidence.affected & bit)
    findings = joined(weighClues(evidence, profile, bit, false), findings);
  const isFaith = (bit & FAITH_RULES) !== 0;
  if (isFaith && !hasMark && profile.certifiedOnly)
    findings = joined(findings, NO_MARK);
  if (findings.length > 0) return { requirement, status: 'doubt', findings };
  return isFaith && hasMark
    ? { requirement, status: 'certified', findings: MARKED }
    : { requirement, status: 'clear', findings };
}

function isConcern({ effect }: Finding): boolean {
  return effect === 'concern';
}

/** The findings of the clues that conflict with a requirement, or of those that put it in doubt. */
function weighClues(
  { clues, marks }: Evidence,
  { strictness }: Profile,
  requirement: RequirementSet,
  areConflicts: boolean,
): readonly Finding[] {
  let findings: Finding[] | undefined;
  let lastSpan: Span | null = null;
  for (const clue of clues) {
    if (!(clue.affects & requirement)) continue;
    if (((conflictsOf(clue) & requirement) !== 0) !== areConflicts) continue;
    if (clue.kind === 'natural_flavor' && strictness !== 'strict') continue;
    // An ingredient of two kinds is named once.
    const { span } = clue.quotation;
    if (span !== null && span === lastSpan) continue;
    const finding = findingOf(clue, requirement);
    if (marks.source & requirement && markSettles(clue, finding, requirement))
      continue;
    lastSpan = span;
    if (findings !== undefined) findings.push(finding);
    else findings = [finding];
  }
  return findings ?? NO_FINDINGS;
}

function gapsFor(
  { gaps, marks, hasAllergenData, isMostlyRead }: Evidence,
  requirement: RequirementSet,
): readonly Finding[] {
  if (requirement & ALERTS) {
    const hasData = hasAllergenData || marks.freeFrom & requirement;
    return hasData ? gaps.forAllergens : gaps.withoutAllergenData;
  }
  const isVouchedFor = marks.source & requirement & VOUCHING && isMostlyRead;
  return isVouchedFor ? gaps.despiteMark : gaps.forAny;
}
