import {
  isAlertCode,
  isFaith,
  type Profile,
  type Requirement,
} from '@meercart/shared';
import { bitOf } from '../lexicon/effects';
import type {
  Finding,
  RequirementResult,
  RequirementStatus,
} from '../screening';
import { findAvoided } from './avoid-list';
import type { Evidence } from './evidence';
import { findingOf, gapFinding, MARK_FINDING } from './findings';
import { findMixtures } from './kosher-mixtures';
import { hasFreeFromMark, hasSourceMark, markSettles } from './marks';

export function judgeRequirement(
  evidence: Evidence,
  profile: Profile,
  requirement: Requirement,
): RequirementResult {
  const { reading, product } = evidence;
  const hasMark = hasSourceMark(product, requirement);
  const isAlert = isAlertCode(requirement);
  const findings =
    requirement === 'avoid'
      ? findAvoided(reading, profile.avoidList)
      : weighClues(evidence, profile, requirement, hasMark);
  if (requirement === 'kosher')
    findings.push(...findMixtures(evidence.clues, hasMark));

  if (reading.problem) findings.push(gapFinding(reading.problem));
  const isVouchedFor =
    hasMark && evidence.isMostlyRead && !isAlert && requirement !== 'lactose';
  if (!isVouchedFor && reading.problem !== 'unsupported_language')
    findings.push(...evidence.unread);
  if (isAlert) {
    findings.push(...evidence.allergenGaps);
    if (!evidence.hasAllergenData && !hasFreeFromMark(product, requirement))
      findings.push(gapFinding('no_allergen_data'));
  } else if (isFaith(requirement)) {
    if (hasMark) findings.push(MARK_FINDING);
    else if (profile.certifiedOnly) findings.push(gapFinding('no_mark'));
  }
  return resultOf(requirement, findings);
}

function weighClues(
  { clues }: Evidence,
  profile: Profile,
  requirement: Requirement,
  hasMark: boolean,
): Finding[] {
  const bit = bitOf(requirement);
  const findings: Finding[] = [];
  for (const clue of clues) {
    if (!(clue.affects & bit)) continue;
    if (clue.kind === 'natural_flavor' && profile.strictness !== 'strict')
      continue;
    const finding = findingOf(clue, requirement);
    if (!hasMark || !markSettles(clue, finding, requirement))
      findings.push(finding);
  }
  return findings;
}

const STATUSES: Record<Finding['effect'], RequirementStatus> = {
  concern: 'conflict',
  unknown: 'doubt',
  cert: 'certified',
};

/** Keeps only the findings that decide: a conflict leaves nothing to doubt. */
function resultOf(
  requirement: Requirement,
  findings: Finding[],
): RequirementResult {
  const gravest =
    findings.find(({ effect }) => effect === 'concern') ?? findings[0];
  if (!gravest) return { requirement, status: 'clear', findings };
  const deciding: Finding[] = [];
  for (const finding of findings) {
    const isRepeat =
      finding.span !== null &&
      finding.span.start === deciding.at(-1)?.span?.start &&
      finding.cause === deciding.at(-1)?.cause;
    if (finding.effect === gravest.effect && !isRepeat) deciding.push(finding);
  }
  return { requirement, status: STATUSES[gravest.effect], findings: deciding };
}
