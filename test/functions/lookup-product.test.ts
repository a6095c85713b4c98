import { lookupResultSchema } from '@meercart/shared';
import { expect, test } from 'vitest';
import { functionsUrl } from '../../dev/addresses';
import { BARCODES } from '../../dev/food-databases/barcodes';

async function send(body, method = 'POST') {
  const response = await fetch(`${functionsUrl()}/lookupProduct`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return { status: response.status, ...(await response.json()) };
}

test('the function answers a barcode with one product', async () => {
  const { status, data } = await send({
    by: 'barcode',
    barcode: BARCODES.milkChocolate,
  });
  expect(status).toBe(200);
  expect(lookupResultSchema.parse(data).products).toMatchObject([
    { id: `0${BARCODES.milkChocolate}`, allergenTags: ['milk'] },
  ]);
});

test.each([
  [
    'an unknown barcode',
    404,
    'not_found',
    { by: 'barcode', barcode: BARCODES.notFound },
  ],
  [
    'a wrong check digit',
    400,
    'invalid_request',
    { by: 'barcode', barcode: '071234567890' },
  ],
  [
    'a shop’s own code',
    400,
    'invalid_request',
    { by: 'barcode', barcode: '212345003992' },
  ],
  [
    'a one-letter search',
    400,
    'invalid_request',
    { by: 'words', words: ' a ' },
  ],
  [
    'a lookup that carries a profile',
    400,
    'invalid_request',
    { by: 'category', category: 'en:soups', allergens: ['milk'] },
  ],
  ['no body', 400, 'invalid_request', undefined],
  [
    'an oversized body',
    413,
    'too_large',
    { by: 'words', words: 'a'.repeat(5000) },
  ],
])('%s gets %i %s', async (_, status, code, body) => {
  expect(await send(body)).toMatchObject({
    status,
    ok: false,
    error: { code },
  });
});

test('only POST is served', async () => {
  expect(await send(undefined, 'GET')).toMatchObject({
    status: 400,
    error: { message: 'Send a POST request.' },
  });
});
