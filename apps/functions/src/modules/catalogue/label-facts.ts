import {
  readLabel,
  screenProduct,
  type Finding,
  type RequirementStatus,
} from '@meercart/screening';
import { EVERY_NEED, isAlertCode, type Product } from '@meercart/shared';

/** A whole list, mostly readable: not a placeholder, a fragment or scanner noise. */
export function isUsableList(text: string | null): boolean {
  return assess(text ?? '').isUsable;
}

/** Of one product's lists, the first usable one that is not a stub of another. */
export function bestList(texts: string[]): string | null {
  if (texts.length < 2) return texts[0] ?? null;
  const lists = texts.map(assess);
  const fullest = Math.max(...lists.map(({ read }) => read));
  const best =
    lists.find(({ isUsable, read }) => isUsable && read * 2 >= fullest) ??
    lists.find(({ read }) => read === fullest);
  return best?.text ?? null;
}

function assess(text: string) {
  const { problem, ingredients } = readLabel(text);
  const read = ingredients.filter(({ recognised }) => recognised).length;
  const isUsable = problem === null && read * 2 >= ingredients.length;
  return { text, read, isUsable };
}

/** What the "Contains" and "May contain" statements in a product's text name, as tags. */
export function statedWarnings(
  product: Product,
): Pick<Product, 'allergenTags' | 'traceTags'> {
  const results = allergenResults(product);
  const named = (test: (finding: Finding) => boolean) =>
    results
      .filter(({ findings }) => findings.some(test))
      .map(({ requirement }) => requirement);
  return {
    allergenTags: named(
      ({ cause, effect }) => cause === 'statement' && effect === 'concern',
    ),
    traceTags: named(({ cause }) => cause === 'may_contain'),
  };
}

export function allergensAt(
  status: RequirementStatus,
  product: Product,
): string[] {
  return allergenResults(product)
    .filter((result) => result.status === status)
    .map(({ requirement }) => requirement);
}

function allergenResults(product: Product) {
  return screenProduct(product, [EVERY_NEED])
    .members.flatMap(({ requirements }) => requirements)
    .filter(({ requirement }) => isAlertCode(requirement));
}
