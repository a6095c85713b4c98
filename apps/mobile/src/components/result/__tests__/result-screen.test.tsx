import { profile } from '@meercart/shared/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import { keepSample } from '../../../store/checks';
import { saveMember } from '../../../store/member-store';
import { changeSettings } from '../../../store/settings-store';
import { listing, OAT_BAR } from '../../../test/product-fixtures';
import { renderApp } from '../../../test/render-app';

it('on iOS, a Result opens its Why sheet and VoiceOver’s escape closes it', async () => {
  // The sheet's stand-in never finishes an animation.
  await changeSettings({ animations: false });
  await saveMember(profile({ diet: 'vegan' }));
  keepSample(listing({ ingredientsText: 'Oats, honey.' }));
  renderApp(`/result/${OAT_BAR}`);

  fireEvent.press(await screen.findByLabelText('Why this verdict'));
  fireEvent(await screen.findByText('honey – vegan'), 'accessibilityEscape');

  expect(screen.queryByText('honey – vegan')).toBeNull();
  expect(screen.getByText('Concerns')).toBeTruthy();
});
