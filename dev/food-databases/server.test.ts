import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { BARCODES } from './barcodes';
import { startFoodDatabases } from './server';

const standIn = await startFoodDatabases();
afterAll(standIn.close);
afterEach(() => {
  standIn.reset();
  vi.useRealTimers();
});

const get = (path, init) => fetch(standIn.url + path, init);
const send = (method, path, body, headers) =>
  get(path, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
const json = async (reply) => (await reply).json();

const readProduct = (code, fields = 'code') =>
  get(`/off/api/v3.6/product/${code}?fields=${fields}`);
const searchUsda = (query, headers = { 'X-Api-Key': 'any' }) =>
  send('POST', '/usda/fdc/v1/foods/search', { query }, headers);
const usdaNames = async (query) =>
  (await json(searchUsda(query))).foods.map((food) => food.description);

describe('the stand-in for Open Food Facts', () => {
  test('pads a UPC with a warning, and sends only the fields asked for', async () => {
    const reply = await json(
      readProduct(BARCODES.milkChocolate, 'allergens_tags,misspelt'),
    );
    expect(reply).toMatchObject({
      code: `0${BARCODES.milkChocolate}`,
      status: 'success_with_warnings',
      result: { id: 'product_found' },
    });
    expect(reply.product).toEqual({ allergens_tags: ['en:milk'] });
  });

  test('answers an unknown barcode with a 404 in its envelope', async () => {
    const reply = await readProduct(BARCODES.notFound);
    expect(reply.status).toBe(404);
    expect((await reply.json()).result.id).toBe('product_not_found');
  });

  test('filters by tags, the most scanned first', async () => {
    const reply = await json(
      get(
        '/off/api/v2/search?categories_tags=en:chocolates&allergens_tags=-en:milk,-en:soybeans&fields=product_name',
      ),
    );
    expect(reply.products).toEqual([
      { product_name: 'Dark Chocolate 72%' },
      { product_name: 'Crispy Rice Chocolate' },
    ]);
  });

  test('gives text-search hits an array of brands and no list', async () => {
    const { hits } = await json(
      send('POST', '/off-search/search', {
        q: 'SABLES',
        fields: ['brands', 'ingredients_text'],
      }),
    );
    expect(hits).toEqual([{ brands: ['Biscuiterie Kerlouan'] }]);
  });

  test('serves the picture that a record names, and its full size', async () => {
    const { product } = await json(
      readProduct(BARCODES.milkChocolate, 'image_front_url'),
    );
    const pngWidth = async (url) =>
      new DataView(await (await fetch(url)).arrayBuffer()).getUint32(16);
    const url = product.image_front_url;
    expect(await pngWidth(url)).toBe(400);
    expect(await pngWidth(url.replace('.400.', '.full.'))).toBe(1600);
  });
});

describe('the stand-in for USDA', () => {
  test('finds a barcode only in the padding that it holds', async () => {
    const code = BARCODES.noAllergenData;
    expect(await usdaNames(`gtinUpc:0${code}`)).toEqual([]);
    expect(await usdaNames(`gtinUpc:0${code} OR gtinUpc:${code}`)).toEqual([
      'CLASSIC POTATO CHIPS',
    ]);
  });

  test.each([
    ['toffee pretzel', ['BUTTER TOFFEE', 'MINI PRETZEL TWISTS']],
    ['+butter +toff*', ['BUTTER TOFFEE']],
    ['+butter +toff', []],
    ['foodCategory:"Canned Soup" -chicken -ham', ['RED LENTIL SOUP']],
  ])('reads the query %s', async (query, names) => {
    expect(await usdaNames(query)).toEqual(names);
  });

  test.each(['bread 4:9', 'and/or', '"open'])('fails on %s', async (query) => {
    expect((await searchUsda(query)).status).toBe(500);
  });

  test('wants a key', async () => {
    const reply = await searchUsda('soup', {});
    expect(reply.status).toBe(403);
    expect((await reply.json()).error.code).toBe('API_KEY_MISSING');
  });
});

describe("the stand-in's controls", () => {
  test.each([
    ['down', 503],
    ['rate-limited', 429],
  ])('make one source %s until they are reset', async (mode, status) => {
    await send('PUT', '/control/off', { mode });
    const reply = await readProduct(BARCODES.appleJuice);
    expect(reply.status).toBe(status);
    expect(reply.headers.get('Content-Type')).toContain('text/html');
    expect((await searchUsda('apple')).status).toBe(200);

    await send('DELETE', '/control');
    expect((await readProduct(BARCODES.appleJuice)).status).toBe(200);
  });

  test('make a source outlast a deadline', async () => {
    standIn.behave('off', { mode: 'slow' });
    await expect(
      get('/off/api/v2/search', { signal: AbortSignal.timeout(300) }),
    ).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  test('allow 15 product reads a clock minute, apart from searches', async () => {
    vi.setSystemTime('2027-01-01T10:00:59Z');
    standIn.behave('off', { mode: 'real-limits' });
    const read = async () => (await readProduct(BARCODES.appleJuice)).status;
    await Promise.all(Array.from({ length: 17 }, read));
    expect((await json(get('/control'))).off).toMatchObject({
      calls: 17,
      overLimit: 2,
    });
    expect((await get('/off/api/v2/search')).status).toBe(200);

    vi.setSystemTime('2027-01-01T10:01:00Z');
    expect(await read()).toBe(200);
  });

  test('name the choices when given an unknown mode', async () => {
    const reply = await send('PUT', '/control/usda', { mode: 'broken' });
    expect(reply.status).toBe(400);
    expect(await reply.text()).toContain('"rate-limited"');
  });
});
