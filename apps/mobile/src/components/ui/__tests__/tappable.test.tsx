import { fireEvent, render, screen } from '@testing-library/react-native';
import { Tappable } from '../tappable';

let clock = 0;

function tap(label, { after, x }) {
  clock += after;
  const nativeEvent = { pageX: x, pageY: 700, timestamp: clock };
  fireEvent.press(screen.getByLabelText(label), { nativeEvent });
}

it.each([
  ['is ignored at once in the same place', { after: 200, x: 104 }, 0],
  ['counts after a moment', { after: 500, x: 100 }, 1],
  ['counts at once in another place', { after: 200, x: 160 }, 1],
  ['counts from a screen reader, which gives no place', { after: 200 }, 1],
])('a tap on what the last one brought up %s', (_, second, presses) => {
  const [onContinue, onFinish] = [jest.fn(), jest.fn()];
  render(<Tappable label="Continue" onPress={onContinue} />);
  tap('Continue', { after: 5_000, x: 100 });
  render(<Tappable label="Finish" onPress={onFinish} />);
  tap('Finish', second);

  expect(onContinue).toHaveBeenCalledTimes(1);
  expect(onFinish).toHaveBeenCalledTimes(presses);
});
