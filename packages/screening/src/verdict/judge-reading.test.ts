import { describe, expect, test } from 'vitest';
import { member, product, screen } from '../../test/builders';
import { MAX_LABEL_LENGTH } from '../label/read-label';
import { screenProduct } from './judge-reading';

const findings = (screening) =>
  screening.members.flatMap(({ requirements }) =>
    requirements.flatMap((result) => result.findings),
  );
const causes = (screening) => findings(screening).map(({ cause }) => cause);

describe('findings', () => {
  test('quote the label in lower case and point to the words', () => {
    const text = 'Sugar, 12% _Whey_ Powder, salt';
    const screening = screen(text, ['vegan']);
    expect(screening.verdict.reasons).toEqual([
      {
        ingredient: 'whey powder',
        profileId: 'member',
        requirement: 'vegan',
        effect: 'concern',
        confidence: 'high',
      },
    ]);
    const [{ span }] = findings(screening);
    expect(text.slice(span.start, span.end)).toBe('Whey_ Powder');
  });

  test.each([
    ['Milk', 'milk', 'ingredient'],
    ['Milk', 'vegan', 'dairy'],
    ['Milk', 'lactose', 'has_lactose'],
    ['Ghee', 'milk', 'is_milk'],
    ['Rice. Contains: milk.', 'milk', 'statement'],
    ['Rice. May contain milk.', 'milk', 'may_contain'],
    ['Chocolate', 'vegan', 'recipe'],
    ['Carmine', 'halal', 'insect_schools'],
    ['Beef, cream', 'kosher', 'meat_with_dairy'],
    ['Palm oil', 'avoid:palm oil', 'avoided'],
  ])('explain "%s" for %s as %s', (text, need, explanation) => {
    expect(findings(screen(text, [need]))[0].explanation).toBe(explanation);
  });

  test.each([
    ['Zucker, Magermilchpulver, Salz', 'magermilchpulver'],
    ['Sucre, lait écrémé en poudre, sel', 'lait écrémé en poudre'],
  ])('put "%s" into English', (text, ingredient) => {
    expect(findings(screen(text, ['milk']))).toMatchObject([
      { ingredient, inEnglish: 'skimmed milk powder' },
    ]);
  });

  test('name only the words that were not read', () => {
    expect(
      findings(screen('Sugar, dried Zorblat Root', ['vegan'])),
    ).toMatchObject([{ cause: 'unread', ingredient: 'zorblat' }]);
  });

  test('name a tag by its allergen', () => {
    expect(
      findings(screen('', ['tree_nut'], { allergenTags: ['tree_nut'] })),
    ).toMatchObject([
      { cause: 'tag', ingredient: 'tree nut', effect: 'concern' },
    ]);
  });
});

describe('clearing an allergen', () => {
  test.each([
    { allergenTags: ['none'] },
    { allergenTags: ['soy'] },
    { certificationTags: ['peanut_free'] },
    { source: 'reviewed' },
    { labelConfirmed: true },
  ])('%j is allergen data', (fields) => {
    expect(screen('Rice, salt', ['peanut'], fields).verdict).toMatchObject({
      overall: 'likely_ok',
      allergenUnconfirmed: [],
    });
  });

  test.each([
    [{}, 'no_allergen_data'],
    [{ certificationTags: ['milk_free'] }, 'no_allergen_data'],
    [{ traceTags: ['milk'] }, 'no_allergen_data'],
    [{ allergenTags: ['soy'], isPartial: true }, 'partial_record'],
    [{ allergenTags: ['pl:orzeszki'] }, 'unread_tag'],
    [{ allergenTags: ['en:unknown'] }, 'unread_tag'],
    [{ allergenTags: ['soy'], traceTags: ['fr:arachides'] }, 'may_contain'],
  ])('%j leaves it unconfirmed: %s', (fields, cause) => {
    const screening = screen('Rice, salt', ['peanut'], fields);
    expect(screening.verdict).toMatchObject({
      overall: 'insufficient',
      allergenUnconfirmed: ['peanut'],
    });
    expect(causes(screening)).toEqual([cause]);
  });

  test('an allergen that is found is not also unconfirmed', () => {
    expect(
      screen('Peanuts', ['peanut', 'gluten']).verdict.allergenUnconfirmed,
    ).toEqual(['gluten']);
  });
});

test.each([
  ['Rice, salt', {}, 'high'],
  ['Rice, salt, sugar, water, zorblat', {}, 'medium'],
  ['Rice, zorblat', {}, 'low'],
  ['Rice, zorblat', { source: 'reviewed' }, 'high'],
  ['', { source: 'reviewed' }, 'low'],
])('confidence in "%s" %j is %s', (text, fields, confidence) => {
  expect(screen(text, ['vegan'], fields).verdict.confidence).toBe(confidence);
});

describe('a household', () => {
  const rice = product('Rice, salt', { certificationTags: ['halal'] });

  test('is Certified only when every faith has its mark', () => {
    expect(
      screenProduct(rice, [member(['halal']), member(['vegan'])]).verdict
        .overall,
    ).toBe('certified');
    expect(
      screenProduct(rice, [member(['halal']), member(['kosher'])]).verdict
        .overall,
    ).toBe('likely_ok');
  });

  test('doubts a missing mark for a member who accepts only a mark', () => {
    const screening = screenProduct(rice, [
      member(['kosher'], { certifiedOnly: true }),
    ]);
    expect(screening.verdict.overall).toBe('insufficient');
    expect(causes(screening)).toEqual(['no_mark']);
  });

  test.each([
    [[]],
    [[member([])]],
    [[member(['vegan'], { isActive: false })]],
    [[member(['vegan']), member([])]],
  ])('with nothing to check gets no pass (%#)', (profiles) => {
    expect(screenProduct(rice, profiles)).toMatchObject({
      nothingToCheck: true,
      verdict: { overall: 'insufficient' },
    });
  });
});

describe('pollen', () => {
  const birch = { oas: ['birch'] };

  test('alone passes any list, but not an empty one', () => {
    expect(
      screenProduct(product('Apples, zorblat'), [member([], birch)]).verdict,
    ).toMatchObject({ overall: 'likely_ok', oasNotes: ['birch: apple'] });
    expect(
      screenProduct(product(''), [member([], birch)]).verdict.overall,
    ).toBe('insufficient');
  });

  test('notes leave out a food that the member is allergic to', () => {
    const { members } = screenProduct(
      product('Hazelnuts, apple juice, apples'),
      [member(['tree_nut'], birch)],
    );
    expect(members[0].pollenNotes).toEqual([
      { pollen: 'birch', foods: ['apple'] },
    ]);
  });
});

describe('limits', () => {
  const nested = (depth) => `${'rice ('.repeat(depth)}salt${')'.repeat(depth)}`;
  const listOf = (length) =>
    `${'rice, '.repeat(length / 6 - 1)}milk`.padStart(length);

  test('a text at the limits is read to its end', () => {
    expect(screen(listOf(MAX_LABEL_LENGTH), ['vegan']).verdict.overall).toBe(
      'concerns',
    );
    expect(screen(nested(20), ['vegan']).verdict.overall).toBe('likely_ok');
  });

  test.each([
    ['too_long', listOf(MAX_LABEL_LENGTH + 1)],
    ['too_deep', nested(21)],
  ])('a text past them is refused as %s, whatever its marks', (cause, text) => {
    const screening = screen(text, ['vegan'], { certificationTags: ['vegan'] });
    expect(screening.verdict.overall).toBe('insufficient');
    expect(causes(screening)).toEqual([cause]);
  });
});
