import { canonicalBarcode } from '@meercart/shared';
import { Router } from 'express';
import { z } from 'zod';
import type { Conditions } from './conditions';
import { OFF_READS, OFF_REFUSALS, OFF_SEARCHES } from './off-limits';
import { fieldsSchema, withFields, type OffProduct } from './off-product';
import { countSchema, pageOf } from './paging';

const MAX_PAGE_SIZE = 100;

const searchSchema = z.object({
  fields: fieldsSchema,
  code: z.string().optional(),
  page: countSchema.default(1),
  page_size: countSchema.default(20),
});

/** Open Food Facts' product read (v3) and its filter search (v2). */
export function offRoutes(
  products: OffProduct[],
  { gate }: Conditions,
): Router {
  const byCode = new Map(products.map((product) => [product.code, product]));

  return Router()
    .get(
      '/api/v3{.:minor}/product/:digits',
      gate('off', OFF_READS, OFF_REFUSALS),
      (request, response) => {
        const digits = String(request.params.digits).replace(/\D/g, '');
        const code = canonicalBarcode(digits);
        const product = byCode.get(code);
        const fields = fieldsSchema.parse(request.query.fields);
        response
          .status(product ? 200 : 404)
          .json(envelope(digits, code, product && withFields(product, fields)));
      },
    )
    .get(
      '/api/v2/search',
      gate('off', OFF_SEARCHES, OFF_REFUSALS),
      ({ query }, response) => {
        const { fields, code, page, page_size } = searchSchema.parse(query);
        const codes = code?.split(',').map(canonicalBarcode);
        const matches = products.filter(
          (product) =>
            (codes?.includes(product.code) ?? true) &&
            passesTagFilters(product, query),
        );
        const size = Math.min(page_size, MAX_PAGE_SIZE);
        const shown = pageOf(matches, page, size);
        response.json({
          count: matches.length,
          page,
          page_count: shown.length,
          page_size: size,
          products: shown.map((product) => withFields(product, fields)),
          skip: (page - 1) * size,
        });
      },
    );
}

function envelope(asked: string, code: string, product: object | undefined) {
  const notice = (id: string, impact: string) => ({
    field: { id: 'code', value: code },
    impact: { id: impact },
    message: { id },
  });
  const warnings =
    asked === code ? [] : [notice('different_normalized_product_code', 'none')];
  if (!product) {
    return {
      code,
      errors: [notice('product_not_found', 'failure')],
      result: { id: 'product_not_found', name: 'Product not found' },
      status: 'failure',
      warnings,
    };
  }
  return {
    code,
    errors: [],
    product,
    result: { id: 'product_found', name: 'Product found' },
    status: warnings.length > 0 ? 'success_with_warnings' : 'success',
    warnings,
  };
}

/** In a `*_tags` parameter a comma means and, `|` or, and a leading `-` not. */
function passesTagFilters(product: OffProduct, query: object): boolean {
  return Object.entries(query).every(([field, filter]) => {
    if (!field.endsWith('_tags')) return true;
    const tags = [product[field]].flat();
    const holds = (tag: string) =>
      tag.startsWith('-') ? !tags.includes(tag.slice(1)) : tags.includes(tag);
    return String(filter)
      .split(',')
      .every((choices) => choices.split('|').some(holds));
  });
}
