import {
  DIETS,
  FAITHS,
  type Profile,
  type Requirement,
} from '@meercart/shared';
import { ALERTS, bitOf, setOf, type RequirementSet } from '../lexicon/effects';
import type { Finding, RequirementResult } from '../screening';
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
const NO_ALLERGEN_DATA = [gapFinding('no_allergen_data')];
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

  const conflicts = joined(
    evidence.conflicts & bit
      ? weighClues(evidence, profile, bit, true)
      : NO_FINDINGS,
    others.length > 0 ? others.filter(isConcern) : others,
  );
  if (conflicts.length > 0)
    return { requirement, status: 'conflict', findings: conflicts };

  const isFaith = (bit & FAITH_RULES) !== 0;
  let findings =
    evidence.affected & bit
      ? weighClues(evidence, profile, bit, false)
      : NO_FINDINGS;
  findings = joined(joined(findings, others), gapsOf(evidence, bit));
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
  let last: Finding | undefined;
  for (const clue of clues) {
    if (!(clue.affects & requirement)) continue;
    if (((conflictsOf(clue) & requirement) !== 0) !== areConflicts) continue;
    if (clue.kind === 'natural_flavor' && strictness !== 'strict') continue;
    // An ingredient of two kinds is named once.
    if (last?.span && last.span === clue.quotation.span) continue;
    const finding = findingOf(clue, requirement);
    if (marks.source & requirement && markSettles(clue, finding, requirement))
      continue;
    last = finding;
    if (findings) findings.push(finding);
    else findings = [finding];
  }
  return findings ?? NO_FINDINGS;
}

/** The doubts that come of missing data. */
function gapsOf(
  evidence: Evidence,
  requirement: RequirementSet,
): readonly Finding[] {
  const { marks, problems, unread } = evidence;
  const isVouchedFor =
    marks.source & requirement & VOUCHING && evidence.isMostlyRead;
  const gaps = isVouchedFor ? problems : joined(problems, unread);
  if (!(requirement & ALERTS)) return gaps;
  const hasData = evidence.hasAllergenData || marks.freeFrom & requirement;
  return joined(
    joined(gaps, evidence.allergenGaps),
    hasData ? NO_FINDINGS : NO_ALLERGEN_DATA,
  );
}
