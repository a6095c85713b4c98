import { FAITHS, type AlertCode, type Product } from '@meercart/shared';
import { warningTags } from '../catalogue/source-record';
import {
  CERTIFIERS,
  MARK_LABELS,
  NEGATIVE_LABELS,
  WEAK_LABELS,
} from './label-ids';

const ALLERGEN_IDS = new Map<string, AlertCode>([
  ['en:eggs', 'egg'],
  ['en:crustaceans', 'shellfish'],
  ['en:molluscs', 'mollusc'],
  ['en:nuts', 'tree_nut'],
  ['en:peanuts', 'peanut'],
  ['en:soybeans', 'soy'],
  ['en:sesame-seeds', 'sesame'],
  ['en:sulphur-dioxide-and-sulphites', 'sulphite'],
]);

interface OpenTags {
  allergens_tags: string[];
  traces_tags: string[];
  labels_tags: string[];
}

type Tags = Pick<
  Product,
  'allergenTags' | 'traceTags' | 'certificationTags' | 'certifiers'
>;

export function readTags({
  allergens_tags,
  traces_tags,
  labels_tags,
}: OpenTags): Tags {
  const carried = <Value>(table: Record<string, Value>) =>
    Object.entries(table).flatMap(([id, value]) =>
      labels_tags.includes(id) ? [value] : [],
    );
  const negatives = carried(NEGATIVE_LABELS);
  const removed = negatives.flatMap(({ removes }) => removes);
  const unearned = carried(WEAK_LABELS).flat();
  const earned = labels_tags.filter((id) => !unearned.includes(id));

  const certificationTags = Object.entries(MARK_LABELS)
    .filter(([, ids]) => earned.some((id) => ids.includes(id)))
    .map(([mark]) => mark)
    .filter((mark) => !removed.includes(mark));

  const certifiers: Tags['certifiers'] = {};
  for (const faith of FAITHS) {
    const [name] = carried(CERTIFIERS[faith]);
    if (name && certificationTags.includes(faith)) certifiers[faith] = name;
  }

  return {
    allergenTags: warningTags([
      ...allergens_tags.flatMap(readWarning),
      ...negatives.flatMap(({ allergen }) => allergen ?? []),
    ]),
    traceTags: traces_tags.flatMap(readWarning).filter((tag) => tag !== 'none'),
    certificationTags,
    certifiers,
  };
}

/**
 * Any other tag becomes its words. That gives our own code for the likes of
 * `en:milk` and `en:none`, and leaves free text for the engine to read.
 */
function readWarning(tag: string): string[] {
  const words = tag
    .replace(/^[a-z]{2,3}:/, '')
    .replaceAll('-', ' ')
    .trim();
  return words === '' ? [] : [ALLERGEN_IDS.get(tag) ?? words.toLowerCase()];
}
