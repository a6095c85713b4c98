import { judgeReading } from '@meercart/screening';
import { profile } from '@meercart/shared/testing';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { newRecord } from '../../../lib/product-record';
import { checkRecord } from '../../../store/checks';
import { saveMember } from '../../../store/member-store';
import { correctLabel } from '../../../store/product-store';
import { changeSettings } from '../../../store/settings-store';
import { listing, OAT_BAR } from '../../../test/product-fixtures';
import { renderApp } from '../../../test/render-app';

jest.mock('@meercart/screening', () => {
  const engine = jest.requireActual('@meercart/screening');
  return { ...engine, judgeReading: jest.fn(engine.judgeReading) };
});

const timesJudged = () =>
  judgeReading.mock.calls.filter(([, product]) => product.id === OAT_BAR)
    .length;

it('a check is judged once, and again when the household or the label changes', async () => {
  await changeSettings({ onboarded: true, animations: false });
  await saveMember(profile({ diet: 'vegetarian' }));
  renderApp('/');
  await screen.findByText('5 of 5 left today');

  const record = newRecord(listing({ ingredientsText: 'Oats, honey.' }));
  await act(async () =>
    router.navigate(checkRecord(record, { allergensOnly: false })),
  );
  expect(screen.getByRole('heading', { name: 'Likely OK' })).toBeTruthy();
  expect(timesJudged()).toBe(1);

  await act(() => saveMember(profile({ diet: 'vegan' })));
  expect(screen.getByRole('heading', { name: 'Concerns' })).toBeTruthy();

  await act(() =>
    correctLabel(OAT_BAR, { ingredientsText: 'Oats.', labelConfirmed: false }),
  );
  expect(screen.getByRole('heading', { name: 'Likely OK' })).toBeTruthy();
});
