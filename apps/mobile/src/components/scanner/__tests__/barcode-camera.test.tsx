import '../../../locales/i18n';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';
import { BarcodeCamera } from '../barcode-camera';

const UNASKED = { status: 'undetermined', granted: false, canAskAgain: true };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED_ONCE = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

const mockSystem = { permission: jest.fn(), prompt: jest.fn() };

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => {}) }));
jest.mock('expo-camera', () => {
  const { createPermissionHook, PermissionStatus } =
    jest.requireActual('expo-modules-core');
  return {
    PermissionStatus,
    CameraView: 'CameraView',
    useCameraPermissions: createPermissionHook({
      getMethod: () => mockSystem.permission(),
      requestMethod: () => mockSystem.prompt(),
    }),
  };
});

const camera = () => screen.UNSAFE_queryByType('CameraView');

async function openCamera(permission, answer = permission) {
  mockSystem.permission.mockResolvedValue(permission);
  mockSystem.prompt.mockResolvedValue(answer);
  const onBarcode = jest.fn();
  render(<BarcodeCamera onBarcode={onBarcode} />);
  await act(async () => {});
  return onBarcode;
}

beforeEach(() => jest.clearAllMocks());

describe('camera permission', () => {
  it('is asked for on first use, and opens the camera when given', async () => {
    await openCamera(UNASKED, GRANTED);
    expect(mockSystem.prompt).toHaveBeenCalledTimes(1);
    expect(camera()).not.toBeNull();
  });

  it('is not asked for twice in a row', async () => {
    await openCamera(UNASKED, DENIED_ONCE);
    expect(mockSystem.prompt).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Meercart needs the camera')).toBeOnTheScreen();
    expect(camera()).toBeNull();
  });

  it('can be asked for again after the question was dismissed', async () => {
    await openCamera(UNASKED);
    mockSystem.prompt.mockResolvedValue(GRANTED);
    await act(async () =>
      fireEvent.press(screen.getByLabelText('Allow the camera')),
    );
    expect(camera()).not.toBeNull();
  });

  it('leads to system settings when blocked, and is noticed on the way back', async () => {
    await openCamera(BLOCKED);
    await act(async () =>
      fireEvent.press(screen.getByLabelText('Open settings')),
    );
    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(mockSystem.prompt).not.toHaveBeenCalled();

    mockSystem.permission.mockResolvedValue(GRANTED);
    const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
    await act(async () => onChange('active'));
    expect(camera()).not.toBeNull();
  });
});

describe('the viewfinder', () => {
  it('reports one barcode with one haptic, however often the camera fires', async () => {
    const onBarcode = await openCamera(GRANTED);
    // iOS reports a UPC-A as an EAN-13 with twelve digits.
    const read = { type: 'ean13', data: '071234567898' };
    for (let frame = 0; frame < 5; frame += 1)
      fireEvent(camera(), 'barcodeScanned', read);
    expect(onBarcode.mock.calls).toMatchObject([
      [{ canonical: '0071234567898' }],
    ]);
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  it('passes over a QR code that names no product, and reads one that does', async () => {
    const onBarcode = await openCamera(GRANTED);
    const show = (data) =>
      fireEvent(camera(), 'barcodeScanned', { type: 'qr', data });
    show('https://brand.example/recipes');
    expect(screen.getByText(/doesn’t name a product/)).toBeOnTheScreen();
    show('https://brand.example/01/00071234567898/10/LOT7');
    expect(onBarcode.mock.calls).toMatchObject([
      [{ canonical: '0071234567898' }],
    ]);
  });

  it('switches the torch', async () => {
    await openCamera(GRANTED);
    fireEvent.press(screen.getByLabelText('Turn the torch on'));
    expect(camera()).toHaveProp('enableTorch', true);
    fireEvent.press(screen.getByLabelText('Turn the torch off'));
    expect(camera()).toHaveProp('enableTorch', false);
  });

  it('offers Retry when the camera does not start', async () => {
    await openCamera(GRANTED);
    fireEvent(camera(), 'mountError');
    expect(camera()).toBeNull();
    fireEvent.press(screen.getByLabelText('Retry'));
    expect(camera()).not.toBeNull();
  });
});
