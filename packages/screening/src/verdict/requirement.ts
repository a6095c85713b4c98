import { isFaith, type Profile, type Requirement } from '@meercart/shared';
import { ALERTS, bitOf, type RequirementSet } from '../lexicon/effects';
import type {
  Finding,
  RequirementResult,
  RequirementStatus,
} from '../screening';
import { findAvoided } from './avoid-list';
import type { Evidence } from './evidence';
import { findingOf, gapFinding, MARK_FINDING } from './findings';
import { findMixtures } from './kosher-mixtures';
import { markSettles } from './marks';

const NO_ALLERGEN_DATA = gapFinding('no_allergen_data');

export function judgeRequirement(
  evidence: Evidence,
  profile: Profile,
  requirement: Requirement,
): RequirementResult {
  const { reading } = evidence;

  const bit = bitOf(requirement);
  const isAlert = (bit & ALERTS) !== 0;
  const hasMark = (evidence.marks.source & bit) !== 0;
  const findings =
    requirement === 'avoid'
      ? findAvoided(reading, profile.avoidList)
      : weighClues(evidence, profile, bit);
  if (requirement === 'kosher')
    findings.push(...findMixtures(evidence.clues, hasMark));

  if (reading.problem) findings.push(gapFinding(reading.problem));
  const isVouchedFor =
    hasMark && evidence.isMostlyRead && !isAlert && requirement !== 'lactose';
  if (!isVouchedFor && reading.problem !== 'unsupported_language') {
    for (const finding of evidence.unread) findings.push(finding);
  }
  if (isAlert) {
    for (const finding of evidence.allergenGaps) findings.push(finding);
    if (!evidence.hasAllergenData && !(evidence.marks.freeFrom & bit))
      findings.push(NO_ALLERGEN_DATA);
  } else if (isFaith(requirement)) {
    if (hasMark) findings.push(MARK_FINDING);
    else if (profile.certifiedOnly) findings.push(gapFinding('no_mark'));
  }
  return resultOf(requirement, findings);
}

function weighClues(
  { clues, affected, marks }: Evidence,
  { strictness }: Profile,
  requirement: RequirementSet,
): Finding[] {
  const findings: Finding[] = [];
  if (!(affected & requirement)) return findings;
  for (const clue of clues) {
    if (!(clue.affects & requirement)) continue;
    if (clue.kind === 'natural_flavor' && strictness !== 'strict') continue;
    const finding = findingOf(clue, requirement);
    if (marks.source & requirement && markSettles(clue, finding, requirement))
      continue;
    findings.push(finding);
  }
  return findings;
}

const STATUSES: Record<Finding['effect'], RequirementStatus> = {
  concern: 'conflict',
  unknown: 'doubt',
  cert: 'certified',
};

function resultOf(requirement: Requirement, all: Finding[]): RequirementResult {
  const findings = all.length > 1 ? deciding(all) : all;
  return {
    requirement,
    status: findings[0] ? STATUSES[findings[0].effect] : 'clear',
    findings,
  };
}

/** A conflict leaves nothing to doubt, and an ingredient is named once. */
function deciding(findings: Finding[]): Finding[] {
  const gravest = findings.some(({ effect }) => effect === 'concern')
    ? 'concern'
    : 'unknown';
  let lastStart = -1;
  return findings.filter(({ effect, span, cause }) => {
    if (effect !== gravest) return false;
    if (!span || cause === 'unread') return true;
    const isRepeat = span.start === lastStart;
    lastStart = span.start;
    return !isRepeat;
  });
}
