import { describe, expect, test } from 'vitest';
import { replyWith } from '../../test/reply-with';
import { createUsda } from './client';

const CODE = '0071234567898';
const client = createUsda({ url: 'http://usda.test', apiKey: 'the-key' });
const food = (fields) => ({
  fdcId: 1,
  description: " BAKER'S OAT BARS",
  gtinUpc: '071234567898',
  publishedDate: '2024-05-02',
  ...fields,
});

describe('a product by barcode', () => {
  test('is read from its hit', async () => {
    replyWith(200, {
      foods: [
        food({
          brandName: '',
          brandOwner: 'Mill Lane LLC',
          ingredients: 'OATS, HONEY.',
          foodCategory: 'Snack Bars',
        }),
      ],
    });
    expect(await client.product(CODE)).toMatchObject({
      code: CODE,
      name: "Baker's Oat Bars",
      brand: 'Mill Lane LLC',
      ingredientsText: 'OATS, HONEY.',
      allergenTags: [],
      categories: ['Snack Bars'],
      sourceUpdatedAt: '2024-05-02T00:00:00.000Z',
    });
  });

  test('is asked for in every padding, with the key in a header', async () => {
    const requests = replyWith(200, { foods: [] });
    expect(await client.product(CODE)).toBeNull();
    const [request] = requests;
    expect(await request.json()).toMatchObject({
      query:
        'gtinUpc:71234567898 OR gtinUpc:071234567898 OR gtinUpc:0071234567898 OR gtinUpc:00071234567898',
      dataType: ['Branded'],
    });
    expect(request.headers.get('X-Api-Key')).toBe('the-key');
    expect(request.url).not.toContain('the-key');
  });

  test.each([
    '71234567898',
    '0071234567898',
    '00071234567898',
    '0-71234 56789-8',
  ])('is recognised as %s', async (gtinUpc) => {
    replyWith(200, { foods: [food({ gtinUpc })] });
    expect((await client.product(CODE)).code).toBe(CODE);
  });

  test('is not a hit for another barcode', async () => {
    replyWith(200, { foods: [food({ gtinUpc: '10071234567895' })] });
    expect(await client.product(CODE)).toBeNull();
  });

  test('is the newest of its duplicates', async () => {
    replyWith(200, {
      foods: [
        food({ ingredients: 'OATS' }),
        food({ ingredients: 'OATS, PEANUTS', publishedDate: '2026-01-15' }),
        food({ ingredients: 'OATS, SALT', publishedDate: '2019-04-01' }),
      ],
    });
    expect((await client.product(CODE)).ingredientsText).toBe('OATS, PEANUTS');
  });

  test.each([
    ['a refused key', 403, { error: { code: 'API_KEY_INVALID' } }, 'bad_reply'],
    ['a spent key', 429, { error: { code: 'OVER_RATE_LIMIT' } }, 'refused'],
    ['a reply with no foods', 200, { error: 'all shards failed' }, 'bad_reply'],
    [
      'its own malformed record',
      200,
      { foods: [food({ ingredients: {} })] },
      'bad_reply',
    ],
  ])('fails on %s', async (_, status, body, reason) => {
    replyWith(status, body);
    await expect(client.product(CODE)).rejects.toMatchObject({ reason });
  });
});

describe('a search', () => {
  test.each([
    [
      'Ezekiel 4:9 "half/half" OR -(jalapeño)',
      false,
      '+ezekiel +4 +9 +half +half +or +jalapeno',
    ],
    ['baker’s oa', true, "+baker's +oa*"],
  ])('for %s has no operators but ours', async (words, isTyping, query) => {
    const requests = replyWith(200, { foods: [] });
    await client.search(words, isTyping, 20);
    expect((await requests[0].json()).query).toBe(query);
  });

  test('survives malformed hits', async () => {
    replyWith(200, { foods: [null, food({ gtinUpc: undefined }), food({})] });
    expect(await client.search('oat', false, 20)).toMatchObject([
      { code: CODE },
    ]);
  });

  test('by category leaves out categories with a longer name', async () => {
    replyWith(200, {
      foods: [
        food({ foodCategory: 'Cheese' }),
        food({ gtinUpc: '899990001018', foodCategory: 'Macaroni & Cheese' }),
      ],
    });
    expect(await client.inCategory('Cheese', 20)).toMatchObject([
      { code: CODE },
    ]);
  });
});
