import { readLabel, screenProduct, type Finding } from '@meercart/screening';
import { ALLERGENS, type Product, type Profile } from '@meercart/shared';

const EVERY_ALLERGY: Profile = {
  id: 'every-allergy',
  name: 'Every allergy',
  isActive: true,
  faith: [],
  certifiedOnly: false,
  diet: 'none',
  allergens: [...ALLERGENS],
  glutenCeliac: true,
  lactose: false,
  oas: [],
  strictness: 'moderate',
  avoidList: [],
  updatedAt: new Date(0).toISOString(),
};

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
  const results = screenProduct(product, [EVERY_ALLERGY]).members.flatMap(
    ({ requirements }) => requirements,
  );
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
