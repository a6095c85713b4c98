import AsyncStorage from '@react-native-async-storage/async-storage';
import * as picker from 'expo-image-picker';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { changeSettings } from '../../../store/settings-store';
import { renderApp } from '../../../test/render-app';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const PHOTO = { canceled: false, assets: [{ uri: 'file:///cache/label.jpg' }] };
const WARNING = 'May contain peanuts.';

const openApp = (url) =>
  renderApp(url, { textReader: { read: async () => WARNING } });
const press = async (name) =>
  fireEvent.press(await screen.findByLabelText(name));

beforeEach(async () => {
  jest.clearAllMocks();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue(PHOTO);
  picker.launchImageLibraryAsync.mockResolvedValue(PHOTO);
  await AsyncStorage.clear();
  await changeSettings({ onboarded: true });
});

it('asks for the camera, and crops only when told to', async () => {
  openApp('/capture');
  await press('Crop each photo');
  await press('Take a photo');
  await screen.findByDisplayValue(WARNING);
  expect(picker.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(picker.launchCameraAsync.mock.lastCall[0].allowsEditing).toBe(true);
});

it('offers settings when the camera is refused, and still reads a chosen photo', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  openApp('/capture');
  await press('Take a photo');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();

  await press('Choose a photo');
  await screen.findByDisplayValue(WARNING);
  expect(picker.launchImageLibraryAsync.mock.lastCall[0].allowsEditing).toBe(
    false,
  );
  expect(screen.queryByText('Meercart needs the camera')).toBeNull();
});

it('comes back with the text, barcode and photo when the system closed the app for the camera', async () => {
  picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  openApp('/capture?barcode=071234567898');
  await press('Type it in');
  fireEvent.changeText(
    screen.getByLabelText('Ingredients and allergen warnings'),
    'Oats, salt.',
  );
  await press('Take a photo');
  await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());
  screen.unmount();

  picker.getPendingResultAsync.mockResolvedValue(PHOTO);
  openApp('/');
  await screen.findByDisplayValue(`Oats, salt.\n\n${WARNING}`);
  expect(screen.getByText(/barcode 0071234567898/)).toBeVisible();
});
