import { isAlertCode, isFaith } from '@meercart/shared';
import type { TFunction } from 'i18next';
import type { CheckedNeed } from '../../lib/household-check';
import { wordingOf } from '../../lib/label-wording';
import { formatList } from '../../locales/format-list';
import {
  capitalised,
  explained,
  firstGap,
  listRequirements,
  MOST_NAMED,
  needsWith,
  RECORD_GAPS,
  TEXT_GAPS,
  thingsFound,
} from './finding-words';

/** The few words at the end of a requirement's row. */
export function needOutcome(
  t: TFunction,
  need: CheckedNeed,
  labelText: string,
): string {
  switch (need.status) {
    case 'conflict':
      return namedThings(t, [need], labelText);
    case 'doubt':
      return doubtOutcome(t, need, labelText);
    case 'certified':
      return t('result.rows.mark');
    case 'clear':
      if (isFaith(need.requirement)) return noMark(t, need);
      return isAlertCode(need.requirement)
        ? t('result.rows.notListed')
        : t('result.rows.nothingFound');
  }
}

function noMark(t: TFunction, need: CheckedNeed): string {
  return t('result.rows.noMark', { need: listRequirements(t, [need]) });
}

/** Translations take a line each, since a list of them is hard to follow. */
function namedThings(
  t: TFunction,
  needs: CheckedNeed[],
  labelText: string,
): string {
  const wordings = thingsFound(needs).map((findings) =>
    wordingOf(findings, labelText),
  );
  const names = wordings.map((wording) => explained(t, wording));
  if (wordings.every(({ foreign }) => foreign === null)) {
    return capitalised(formatList(t, names, MOST_NAMED));
  }
  const lines = names.map(capitalised);
  if (lines.length <= MOST_NAMED) return lines.join('\n');
  const shown = lines.slice(0, MOST_NAMED - 1);
  const count = lines.length - shown.length;
  return [...shown, t('result.rows.more', { count })].join('\n');
}

function doubtOutcome(
  t: TFunction,
  need: CheckedNeed,
  labelText: string,
): string {
  const causes = need.findings.map(({ cause }) => cause);
  if (causes.includes('may_contain')) return t('result.rows.mayContain');
  if (causes.includes('ingredient')) {
    return namedThings(t, needsWith('ingredient', [need]), labelText);
  }
  const gap = firstGap([...TEXT_GAPS, ...RECORD_GAPS], [need]);
  if (gap === 'unsupported_language') return t('result.rows.unsupported');
  if (gap === 'unread') return t('result.rows.unread');
  if (gap === 'no_allergen_data') return t('result.rows.noAllergenData');
  if (!gap && causes.includes('no_mark')) return noMark(t, need);
  return t('result.rows.notConfirmed');
}
