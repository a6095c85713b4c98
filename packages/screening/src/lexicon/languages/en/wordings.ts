import type { Wordings } from '../../language';

export const wordings: Wordings = {
  heading: 'ingredient, ingredients list, list of ingredients',
  minor:
    'less than, or less, one or more, not/no more than, other/inactive ingredients',
  placeholder:
    'etc, and more, and others, see pack/package/packaging/label for? ingredients?',

  contains:
    'contain, allergen, allergy/allergen advice/information/statement/declaration/warning',
  mayContain: 'may/might/can/could also? contain/include, may also? be present',
  traces: `trace, facility, factory, equipment, premises, machinery, in a plant/bakery/kitchen
    same/shared/production line, cross contact/contamination`,
  warning:
    'not suitable for, unsuitable for, cannot guarantee, not made/produced in',

  freeFrom:
    'free from/of, does/do not contain/use/process/handle, contains no, made without',
  no: 'no/without added/artificial?',
  not: 'non, not',
  free: 'free',
  but: 'but, except, however',

  nutrition:
    'nutrition, nutritional information/facts/values, typical values, serving size, calories, kcal, kj',
  maker:
    'distributed/dist/manufactured/made/packed/produced/marketed/imported/sold by/for',
  serving:
    'directions, serving suggestion, cooking/heating instructions, serve',
  print: `best before, use by, store in, keep refrigerated/frozen, once opened, net wt/weight, www
    suitable for, for allergens, for allergens including cereals containing gluten`,
  prose: 'is, are, was, be, this, these, our, we, you, your, please',

  and: 'and, plus',
  or: 'or, and or, nor',
  of: 'of, from, derived from',
  with: 'with, in, for, as, to, on, by, including, containing',
  article: 'a, an, the',
  unit: 'g, mg, mcg, kg, ml, oz, lb, iu, ppm, percent',
};

/** The small words of allergen statements. */
export const qualifiers = `
  that, which, where, also, some, other, handle, handled, process, uses, used, shared, allergy, sufferer
`;
