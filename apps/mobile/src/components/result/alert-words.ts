import type { TFunction } from 'i18next';
import type { CheckedNeed } from '../../lib/household-check';
import { formatList } from '../../locales/format-list';
import {
  capitalised,
  describeGap,
  distinct,
  firstGap,
  ingredientNames,
  listIngredients,
  listMembers,
  listRequirements,
  MOST_NAMED,
  needsWith,
  RECORD_GAPS,
  TEXT_GAPS,
} from './finding-words';

export interface AlertWords {
  title: string;
  body: string;
}

/** At most two warnings however large the household: what was found, then what is unconfirmed. */
export function alertWords(t: TFunction, alerts: CheckedNeed[]): AlertWords[] {
  const found = alerts.filter(({ status }) => status === 'conflict');
  const unconfirmed = alerts.filter(({ status }) => status === 'doubt');
  return [
    ...(found.length > 0 ? [foundWords(t, found)] : []),
    ...(unconfirmed.length > 0 ? [unconfirmedWords(t, unconfirmed)] : []),
  ];
}

function foundWords(t: TFunction, found: CheckedNeed[]): AlertWords {
  const allergens = found
    .filter(({ requirement }) => requirement !== 'avoid')
    .map(({ requirement }) => t(`requirements.${requirement}`).toLowerCase());
  const avoided = ingredientNames(
    found.filter(({ requirement }) => requirement === 'avoid'),
  );
  const things = formatList(
    t,
    distinct([...allergens, ...avoided]),
    MOST_NAMED,
  );
  return {
    title: t('result.alert.foundTitle', { things }),
    body: t('result.alert.notFor', { names: listMembers(t, found) }),
  };
}

function unconfirmedWords(t: TFunction, needs: CheckedNeed[]): AlertWords {
  const sentences: string[] = [];
  const warned = needsWith('may_contain', needs);
  if (warned.length > 0) {
    const allergens = listRequirements(t, warned);
    sentences.push(t('result.alert.mayContain', { allergens }));
  }
  const hidden = (['ingredient', 'statement', 'tag'] as const).flatMap(
    (cause) => needsWith(cause, needs),
  );
  if (hidden.length > 0) {
    sentences.push(
      t('result.alert.mayHide', {
        allergens: listRequirements(t, hidden),
        ingredients: listIngredients(t, hidden),
      }),
    );
  }
  // Beside a warning on the label, "no allergen information" would read as untrue.
  const unwarned = needs.filter(
    (need) => needsWith('may_contain', [need]).length === 0,
  );
  const gap = firstGap([...TEXT_GAPS, ...RECORD_GAPS], unwarned);
  if (gap === 'no_allergen_data' && warned.length > 0) {
    const allergens = listRequirements(t, unwarned);
    sentences.push(t('result.alert.silentOn', { allergens }));
  } else if (gap) {
    sentences.push(describeGap(t, gap, unwarned));
  }
  sentences.push(t('result.alert.mattersTo', { names: listMembers(t, needs) }));

  const allergens = capitalised(listRequirements(t, [...warned, ...needs]));
  return {
    title: t('result.alert.unconfirmedTitle', { allergens }),
    body: sentences.join(' '),
  };
}
