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
  const { problem, ingredients } = readLabel(text ?? '');
  const read = ingredients.filter(({ recognised }) => recognised);
  return problem === null && read.length * 2 >= ingredients.length;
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
