import { expect, test } from 'vitest';
import { minute, profile, removal } from '@meercart/shared/testing';
import { isDuplicate, joinChanges } from './account-join';

const ACCOUNT = [
  profile({
    allergens: ['peanut', 'egg'],
    faith: ['halal'],
    avoidList: ['Palm oil'],
  }),
];

test.each([
  [
    'the same name and fewer needs',
    { name: 'maya ', allergens: ['egg'], avoidList: ['palm oil'] },
    true,
  ],
  ['another name', { name: 'Sam' }, false],
  ['another allergy', { allergens: ['sesame'] }, false],
  ['gluten', { glutenCeliac: true }, false],
  ['another avoid term', { avoidList: ['aspartame'] }, false],
  ['a pollen', { oas: ['birch'] }, false],
  ['certified marks only', { faith: ['halal'], certifiedOnly: true }, false],
  ['a stricter level', { strictness: 'strict' }, false],
])('whether a member with %s is a duplicate', (_, fields, expected) => {
  expect(isDuplicate(profile({ id: 'new', ...fields }), ACCOUNT)).toBe(
    expected,
  );
});

test('a removal made under one account removes nobody from the next', () => {
  const records = new Map(
    ['maya', 'sam'].map((id) => [id, removal(id, minute(1))]),
  );

  expect(joinChanges(records, ACCOUNT, [])).toEqual({
    arriving: new Map([['maya', ACCOUNT[0]]]),
    leaving: new Map([['sam', null]]),
  });
});
