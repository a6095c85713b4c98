import { parseBarcode, type Barcode } from '@meercart/shared';
import {
  CameraView,
  type BarcodeScanningResult,
  type BarcodeSettings,
} from 'expo-camera';
import { impactAsync } from 'expo-haptics';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';

/** The square codes can hold a GS1 Digital Link. */
const SQUARE_CODES = ['qr', 'datamatrix'] as const;
const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', ...SQUARE_CODES],
};

const CORNERS = [
  'left-0 top-0 rounded-tl-notice border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-notice border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-notice border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-notice border-b-4 border-r-4',
];

interface ViewfinderProps {
  onBarcode: (barcode: Barcode) => void;
  onMountError: () => void;
}

export function Viewfinder({ onBarcode, onMountError }: ViewfinderProps) {
  const { t } = useTranslation();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [sawOtherCode, setSawOtherCode] = useState(false);
  // The camera fires for as long as a code is in view, faster than a render.
  const hasRead = useRef(false);

  function read({ type, data }: BarcodeScanningResult) {
    if (hasRead.current) return;
    const barcode = parseBarcode(data);
    if (barcode.valid) {
      hasRead.current = true;
      // Not the "success" pattern, which would feel like a verdict.
      void impactAsync();
      onBarcode(barcode);
    } else if (SQUARE_CODES.some((square) => square === type)) {
      setSawOtherCode(true);
    }
  }

  return (
    <>
      <CameraView
        style={StyleSheet.absoluteFill}
        enableTorch={isTorchOn}
        barcodeScannerSettings={SCANNER_SETTINGS}
        onBarcodeScanned={read}
        onMountError={onMountError}
      />
      <View className="flex-1 items-center justify-between gap-4 p-4">
        <View className="rounded-notice bg-black px-4 py-2">
          <AppText
            aria-live="polite"
            variant="label"
            tone="white"
            className="text-center"
          >
            {t(sawOtherCode ? 'scanner.notAProduct' : 'scanner.aim')}
          </AppText>
        </View>
        <View className="max-h-44 w-11/12 flex-1">
          {CORNERS.map((corner) => (
            <View
              key={corner}
              className={`absolute h-10 w-10 border-white ${corner}`}
            />
          ))}
        </View>
        <IconButton
          icon={Flashlight}
          variant={isTorchOn ? 'light' : 'overlay'}
          label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
}
