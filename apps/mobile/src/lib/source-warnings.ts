import { screenProduct } from '@meercart/screening';
import { EVERY_NEED, isAlertCode, type Product } from '@meercart/shared';
import { z } from 'zod';

export const warningsSchema = z.object({
  allergenTags: z.array(z.string()),
  traceTags: z.array(z.string()),
});
export type Warnings = z.infer<typeof warningsSchema>;

export const NO_WARNINGS: Warnings = { allergenTags: [], traceTags: [] };

/** All that a record warns of, in its tags or its text, as tags that can stand beside another text. */
export function warningsOf(product: Product): Warnings {
  const allergenTags = product.allergenTags.filter((tag) => tag !== 'none');
  const traceTags = [...product.traceTags];
  const results = screenProduct({ ...product, ...NO_WARNINGS }, [
    EVERY_NEED,
  ]).members.flatMap((member) => member.requirements);

  for (const { requirement, findings } of results) {
    for (const { effect, cause, ingredient, inEnglish } of findings) {
      const tag = isAlertCode(requirement)
        ? requirement
        : (inEnglish ?? ingredient);
      if (effect === 'concern') allergenTags.push(tag);
      else if (cause === 'may_contain') traceTags.push(tag);
    }
  }
  return joinWarnings({ allergenTags, traceTags });
}

export function joinWarnings(...all: Warnings[]): Warnings {
  return {
    allergenTags: [...new Set(all.flatMap((each) => each.allergenTags))],
    traceTags: [...new Set(all.flatMap((each) => each.traceTags))],
  };
}

export function warningsBeyond(warnings: Warnings, known: Warnings): Warnings {
  const unknown = (kind: keyof Warnings) =>
    warnings[kind].filter((tag) => !known[kind].includes(tag));
  return {
    allergenTags: unknown('allergenTags'),
    traceTags: unknown('traceTags'),
  };
}
