interface Clause {
  sign: string;
  field: string;
  /** With a space at each word boundary, so that a substring test matches whole words. */
  needle: string;
}

const DEFAULT_FIELD = 'text';
const CLAUSE = /([+-]?)(?:(\w+):)?(?:"([^"]*)"|([^\s()]+))/g;
const BREAKS_THE_PARSER = /[:/"[\]{}]/;

const spaced = (text: string): string =>
  ` ${text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim()} `;

/**
 * The part of Lucene's syntax that USDA and Search-a-licious share: bare words match any,
 * and `+must`, `-not`, `prefix*`, `"a phrase"` and `field:word` refine that.
 * A search gives the best matches first, or `null` for a query that the real parser rejects.
 */
export function createTextSearch<Item>(
  items: Item[],
  fields: Record<string, (item: Item) => (string | undefined)[]>,
) {
  const documents = items.map((item) => ({
    item,
    texts: new Map(
      Object.entries(fields).map(([field, read]) => [
        field,
        spaced(read(item).join(' ')),
      ]),
    ),
  }));

  return (query: string): Item[] | null => {
    const clauses = parseQuery(query);
    if (!clauses?.every(({ field }) => field in fields)) return null;
    return documents
      .map(({ item, texts }) => ({ item, score: scoreOf(texts, clauses) }))
      .filter(({ score }) => score > 0 || clauses.length === 0)
      .sort((a, b) => b.score - a.score)
      .map(({ item }) => item);
  };
}

function parseQuery(query: string): Clause[] | null {
  const clauses: Clause[] = [];
  for (const match of query.matchAll(CLAUSE)) {
    const [, sign = '', field = DEFAULT_FIELD, phrase, word = ''] = match;
    if (BREAKS_THE_PARSER.test(word)) return null;
    if (word === 'OR') continue;
    const whole = spaced(phrase ?? word);
    const needle = word.endsWith('*') ? whole.trimEnd() : whole;
    clauses.push({ sign, field, needle });
  }
  return clauses;
}

function scoreOf(texts: Map<string, string>, clauses: Clause[]): number {
  let score = 0;
  for (const { sign, field, needle } of clauses) {
    const matches = texts.get(field)?.includes(needle);
    if (sign === (matches ? '-' : '+')) return 0;
    if (matches) score += 1;
  }
  return score;
}
