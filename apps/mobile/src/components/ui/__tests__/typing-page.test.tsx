import { profile } from '@meercart/shared/testing';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { keepSample } from '../../../store/checks';
import { saveMember } from '../../../store/member-store';
import { listing, OAT_BAR } from '../../../test/product-fixtures';
import { renderApp } from '../../../test/render-app';

jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  KeyboardAwareScrollView: 'KeyboardAwareScrollView',
  KeyboardStickyView: 'KeyboardStickyView',
}));

// Jest's phone has text so large that the footer would scroll with the page.
jest.mock('../use-is-cramped', () => ({ useIsCramped: () => false }));

const FOOTER_HEIGHT = 84;
const billing = {
  getEntitlement: async () => ({
    premium: true,
    checkedAt: new Date().toISOString(),
  }),
};

it.each([
  [`/capture?productId=${OAT_BAR}`, 'Check this label'],
  ['/household/sam', 'Save'],
])(
  'on %s the caret is kept above “%s”, which rides on the keyboard',
  async (route, button) => {
    await saveMember(profile({ id: 'sam' }));
    keepSample(listing());
    renderApp(route, { billing });
    await screen.findByLabelText(button);

    const footer = screen.UNSAFE_getByType('KeyboardStickyView');
    fireEvent(within(footer).getByLabelText(button), 'layout', {
      nativeEvent: { layout: { height: FOOTER_HEIGHT } },
    });

    const page = screen.UNSAFE_getByType('KeyboardAwareScrollView');
    expect(within(page).UNSAFE_getByProps({ multiline: true })).toBeTruthy();
    expect(page.props.bottomOffset).toBeGreaterThan(FOOTER_HEIGHT);
  },
);
