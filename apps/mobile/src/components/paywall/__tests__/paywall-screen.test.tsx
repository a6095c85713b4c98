import { act, fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from '../../../test/render-app';
import { withPremium } from '../gates';

it('says that the store is unavailable in a build with no billing, and keeps the free way on', async () => {
  const [paid, free] = [jest.fn(), jest.fn()];
  renderApp('/household', { billing: null });
  await screen.findByText('Nobody here yet');
  act(() =>
    withPremium('members', paid, { label: 'Go on for free', action: free }),
  );

  expect(await screen.findByText('The store is unavailable')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Purchase|Restore|Retry/)).toBeNull();

  const freeWay = screen.getByLabelText('Go on for free');
  await act(async () => {
    fireEvent.press(freeWay);
    fireEvent.press(freeWay);
  });
  expect(screen).toHavePathname('/household');
  expect(free).toHaveBeenCalledTimes(1);
  expect(paid).not.toHaveBeenCalled();
});
