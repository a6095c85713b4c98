import { describe, expect, test } from 'vitest';
import { replyWith } from '../../test/reply-with';
import { createOpenFoodFacts } from './client';

const CODE = '0071234567898';
const OTHER_CODE = '3769990002087';
const client = createOpenFoodFacts({
  url: 'http://off.test',
  searchUrl: 'http://search.test',
  contactEmail: 'team@example.com',
});

describe('a product by barcode', () => {
  test('is found in a "success_with_warnings" reply, asked for under our name', async () => {
    const requests = replyWith(200, {
      status: 'success_with_warnings',
      result: { id: 'product_found' },
      warnings: [{ message: { id: 'different_normalized_product_code' } }],
      product: { product_name: 'Oat Bars' },
    });
    expect(await client.product(CODE)).toMatchObject({
      code: CODE,
      name: 'Oat Bars',
    });
    expect(requests[0].headers.get('User-Agent')).toMatch(
      /^Meercart\/[\d.]+ \(team@example\.com\)$/,
    );
  });

  test.each([
    'product_not_found',
    'product_found_with_a_different_product_type',
  ])('is not found when the result is %s', async (id) => {
    replyWith(404, { status: 'failure', result: { id } });
    expect(await client.product(CODE)).toBeNull();
  });

  test.each([
    ['an HTML 429', 429, '<h1>Too many requests</h1>', 'refused'],
    ['an HTML 503', 503, '<h1>Unavailable</h1>', 'bad_reply'],
    ['a proxy’s own 404', 404, '<h1>Not Found</h1>', 'bad_reply'],
    ['a page that is no JSON', 200, '<h1>Sign in</h1>', 'bad_reply'],
    [
      'a malformed record',
      200,
      { result: { id: 'product_found' }, product: { allergens_tags: 7 } },
      'bad_reply',
    ],
  ])('fails on %s', async (_, status, body, reason) => {
    replyWith(status, body);
    await expect(client.product(CODE)).rejects.toMatchObject({ reason });
  });
});

describe('a search', () => {
  test('fails on a 200 with no count', async () => {
    replyWith(200, { products: [], page: 1 });
    await expect(client.inCategory('en:biscuits', 20)).rejects.toThrow(
      'bad_reply',
    );
  });

  test.each([
    { errors: [{ title: 'es_api_error' }] },
    { hits: [], timed_out: true },
  ])('by words fails on %j', async (body) => {
    replyWith(200, body);
    await expect(client.search('oat', 20)).rejects.toThrow('bad_reply');
  });

  test('survives a malformed hit', async () => {
    replyWith(200, {
      hits: [
        null,
        { code: OTHER_CODE, traces_tags: 1 },
        { code: CODE, brands: ['Mill Lane', 'Mills Ltd'] },
      ],
    });
    expect(await client.search('oat', 20)).toMatchObject([
      { code: CODE, brand: 'Mill Lane' },
    ]);
  });

  test('sends none of the operators in a shopper’s words', async () => {
    const requests = replyWith(200, { hits: [] });
    await client.search('brands:"Crème" AND (-oat*) 4:9/', 20);
    expect((await requests[0].json()).q).toBe('brands crème and oat 4 9');
  });

  test('for several codes calls one absent only when every record was read', async () => {
    replyWith(200, { count: 1, products: [{ code: CODE }] });
    expect((await client.products([CODE, OTHER_CODE])).absent).toEqual([
      OTHER_CODE,
    ]);

    replyWith(200, {
      count: 2,
      products: [{ code: CODE }, { code: OTHER_CODE, traces_tags: 1 }],
    });
    expect((await client.products([CODE, OTHER_CODE])).absent).toEqual([]);
  });
});
