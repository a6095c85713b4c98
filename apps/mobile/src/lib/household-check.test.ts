import { profile } from '@meercart/shared/testing';
import { describe, expect, test } from 'vitest';
import { listing } from '../test/product-fixtures';
import { arrangeHousehold, forAlertsOnly } from './household';
import { checkForHousehold, hasAlertOutsideVerdict } from './household-check';
import { highlightLabel } from './label-highlights';
import { gatherReasons } from './verdict-reasons';

const maya = profile({ diet: 'vegan' });
const sam = profile({ id: 'sam', name: 'Sam', allergens: ['peanut'] });
const PEANUT_BAR = listing({ ingredientsText: 'Oats, peanuts, palm oil.' });

const free = (...members) => arrangeHousehold(members, false, false);
const premium = (...members) => arrangeHousehold(members, true, false);
const alertsOf = ({ alerts }) =>
  alerts.map(
    (need) => `${need.member.name} ${need.requirement} ${need.status}`,
  );

describe('without Premium', () => {
  test.each([true, false])(
    'a second member (active: %s) is outside the verdict but raises an alert',
    (isActive) => {
      const check = checkForHousehold(
        PEANUT_BAR,
        free(maya, { ...sam, isActive }),
      );
      expect(check.overall).toBe('likely_ok');
      expect(alertsOf(check)).toEqual(['Sam peanut conflict']);
      expect(hasAlertOutsideVerdict(check)).toBe(true);
    },
  );

  test('an unconfirmed allergen outside the verdict raises an alert', () => {
    const check = checkForHousehold(
      listing({ allergenTags: [] }),
      free(maya, sam),
    );
    expect(alertsOf(check)).toEqual(['Sam peanut doubt']);
  });

  test('an avoid list raises an alert only when it finds something', () => {
    const household = free({ ...maya, avoidList: ['palm oil'] });
    const check = checkForHousehold(PEANUT_BAR, household);
    expect(check.overall).toBe('likely_ok');
    expect(alertsOf(check)).toEqual(['Maya avoid conflict']);
    expect(checkForHousehold(listing(), household).needs).toHaveLength(1);
  });
});

test('with Premium every active member is in the verdict, worst first', () => {
  const check = checkForHousehold(PEANUT_BAR, premium(maya, sam));
  expect(check.overall).toBe('concerns');
  expect(check.needs.map((need) => need.requirement)).toEqual([
    'peanut',
    'vegan',
  ]);
  expect(hasAlertOutsideVerdict(check)).toBe(false);
});

test('an allergens-only check turns the first member’s allergen into an alert', () => {
  const check = checkForHousehold(
    PEANUT_BAR,
    forAlertsOnly(free({ ...sam, diet: 'vegan' })),
  );
  expect(alertsOf(check)).toEqual(['Sam peanut conflict']);
  expect(check.needs).toHaveLength(1);
});

test('nothing passes while a member cannot be opened', () => {
  const check = checkForHousehold(
    listing(),
    arrangeHousehold([maya], true, true),
  );
  expect(check.overall).toBe('insufficient');
});

describe('the Why sheet', () => {
  const ingredientsText = 'Oats, Honey, zorblat, glycerin, vorquel.';
  const check = checkForHousehold(
    listing({ ingredientsText }),
    premium(maya, { ...sam, faith: ['halal'] }),
  );

  test('marks conflicts, doubts and unread words in the whole text', () => {
    const pieces = highlightLabel(check);
    expect(pieces.map(({ text }) => text).join('')).toBe(ingredientsText);
    expect(
      pieces
        .filter((piece) => piece.highlight)
        .map(({ text, highlight }) => [text, highlight]),
    ).toEqual([
      ['Honey', 'conflict'],
      ['zorblat', 'unread'],
      ['glycerin', 'doubt'],
      ['vorquel', 'unread'],
    ]);
  });

  test('lists conflicts first, and unread words once', () => {
    expect(gatherReasons(check.needs).map(({ key }) => key)).toEqual([
      'vegan,concern,honey',
      'unread',
      'halal,unknown,glycerin',
    ]);
  });
});
