import { Router } from 'express';
import { z } from 'zod';
import type { Conditions } from './conditions';
import { OFF_REFUSALS, OFF_SEARCHES } from './off-limits';
import { fieldsSchema, withFields, type OffProduct } from './off-product';
import { countSchema, pageOf } from './paging';
import { createTextSearch } from './text-search';

const searchSchema = z.object({
  q: z.string(),
  fields: fieldsSchema,
  page: countSchema.default(1),
  page_size: countSchema.default(10),
});

const textsOf =
  (...fields: string[]) =>
  (product: OffProduct) =>
    fields.flatMap((field) => product[field] ?? []).map(String);

/** Search-a-licious, Open Food Facts' free-text search. */
export function offSearchRoutes(
  products: OffProduct[],
  { gate }: Conditions,
): Router {
  const search = createTextSearch(products, {
    text: textsOf('product_name', 'brands', 'categories_tags', 'labels_tags'),
    categories_tags: textsOf('categories_tags'),
    countries_tags: textsOf('countries_tags'),
  });

  return Router().all(
    '/search',
    gate('off-search', OFF_SEARCHES, OFF_REFUSALS),
    (request, response) => {
      const { q, fields, page, page_size } = searchSchema.parse(
        request.body ?? request.query,
      );
      const matches = search(q);
      if (!matches) {
        response.status(400).json({
          debug: {},
          errors: [{ title: 'InvalidLuceneQueryError', description: q }],
        });
        return;
      }
      response.json({
        hits: pageOf(matches, page, page_size).map((product) =>
          withFields(toHit(product), fields),
        ),
        aggregations: null,
        facets: {},
        charts: {},
        page,
        page_size,
        page_count: Math.ceil(matches.length / page_size),
        took: 4,
        timed_out: false,
        count: matches.length,
        is_count_exact: true,
        warnings: null,
      });
    },
  );
}

/** The index holds no ingredient list, and keeps brands as an array. */
function toHit({ brands, ...product }: OffProduct) {
  const indexed = Object.entries(product).filter(
    ([field]) => !field.startsWith('ingredients_'),
  );
  return {
    ...Object.fromEntries(indexed),
    ...(typeof brands === 'string' && { brands: brands.split(/,\s*/) }),
  };
}
