import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { blankMember } from '../../../lib/member-draft';
import { sampleProduct } from '../../../lib/sample-product';
import { keepSample } from '../../../store/checks';
import { saveMember } from '../../../store/member-store';
import {
  eraseStorageExcept,
  writeText,
} from '../../../store/storage/device-storage';
import { renderApp } from '../../../test/render-app';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
const spoken = () => announce.mock.calls.map(([words]) => words);
const press = (label) =>
  act(async () => fireEvent.press(screen.getByLabelText(label)));

async function open(url) {
  renderApp(url);
  await screen.findByLabelText('Back');
}

beforeEach(async () => {
  announce.mockClear();
  await eraseStorageExcept();
  keepSample(sampleProduct(new Date()));
});

it('a Result says the warning and then the verdict, ahead of everything else', async () => {
  await saveMember({
    ...blankMember('sam', 'moderate'),
    name: 'Sam',
    diet: 'vegan',
    allergens: ['peanut'],
  });
  await open('/result/sample');

  expect(announce.mock.calls).toEqual([
    [
      expect.stringMatching(
        /^Peanut can’t be ruled out\. .* Concerns\. Not for Sam/,
      ),
      { priority: 'high' },
    ],
  ]);
});

it('an allergens-only Result says when a member could not be checked', async () => {
  await writeText('meercart:member:sam', '{');
  await open('/result/sample?allergensOnly=1');

  expect(spoken().join()).toContain('their allergens weren’t checked');
});

it('a field’s error is said, and stays with the field', async () => {
  await open('/household/new');
  await press('Save');

  expect(spoken()).toEqual(['Enter a name.']);
  expect(screen.getByHintText('Enter a name.')).toHaveAccessibleName('Name');
});

it.each([
  ['/paywall', 'The store is unavailable'],
  ['/lookup/12', 'That isn’t a barcode'],
])('a failure on %s is said', async (url, title) => {
  await open(url);
  await screen.findByText(title);
  expect(spoken()).toEqual([expect.stringContaining(title)]);
});
