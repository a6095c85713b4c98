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
import { findingOf, gapFinding, MARK_FINDING } from './findings';
import { findMixtures } from './kosher-mixtures';
import { markSettles } from './marks';

const FAITH_RULES = setOf(FAITHS);
/** The requirements whose mark vouches for a few unread words. */
const VOUCHING = setOf([...FAITHS, ...DIETS]);
const NO_ALLERGEN_DATA = gapFinding('no_allergen_data');

/** A result holds only the findings that decide it: a conflict leaves nothing to doubt. */
export function judgeRequirement(
  evidence: Evidence,
  profile: Profile,
  requirement: Requirement,
): RequirementResult {
  const bit = bitOf(requirement);
  const hasMark = (evidence.marks.source & bit) !== 0;
  const findings =
    requirement === 'avoid'
      ? findAvoided(evidence.reading, profile.avoidList)
      : weighClues(evidence, profile, bit);
  if (requirement === 'kosher')
    findings.push(...findMixtures(evidence.clues, hasMark));
  if (findings.some(isConcern)) {
    return {
      requirement,
      status: 'conflict',
      findings: findings.filter(isConcern),
    };
  }

  addGaps(findings, evidence, bit);
  const isFaith = (bit & FAITH_RULES) !== 0;
  if (isFaith && !hasMark && profile.certifiedOnly)
    findings.push(gapFinding('no_mark'));
  if (findings.length > 0) return { requirement, status: 'doubt', findings };
  return isFaith && hasMark
    ? { requirement, status: 'certified', findings: [MARK_FINDING] }
    : { requirement, status: 'clear', findings };
}

function isConcern({ effect }: Finding): boolean {
  return effect === 'concern';
}

function weighClues(
  { clues, affected, marks }: Evidence,
  { strictness }: Profile,
  requirement: RequirementSet,
): Finding[] {
  const findings: Finding[] = [];
  if (!(affected & requirement)) return findings;
  let last: Finding | null = null;
  for (const clue of clues) {
    if (!(clue.affects & requirement)) continue;
    if (clue.kind === 'natural_flavor' && strictness !== 'strict') continue;
    const finding = findingOf(clue, requirement);
    if (marks.source & requirement && markSettles(clue, finding, requirement))
      continue;
    // An ingredient of two kinds is named once.
    if (
      finding.span &&
      finding.span === last?.span &&
      finding.effect === last.effect
    )
      continue;
    findings.push((last = finding));
  }
  return findings;
}

/** Adds the doubts that come of missing data. */
function addGaps(
  findings: Finding[],
  evidence: Evidence,
  requirement: RequirementSet,
): void {
  const { reading, marks } = evidence;
  if (reading.problem) findings.push(gapFinding(reading.problem));
  const isVouchedFor =
    marks.source & requirement & VOUCHING && evidence.isMostlyRead;
  if (!isVouchedFor && reading.problem !== 'unsupported_language') {
    for (const finding of evidence.unread) findings.push(finding);
  }
  if (!(requirement & ALERTS)) return;
  for (const finding of evidence.allergenGaps) findings.push(finding);
  if (!evidence.hasAllergenData && !(marks.freeFrom & requirement))
    findings.push(NO_ALLERGEN_DATA);
}
