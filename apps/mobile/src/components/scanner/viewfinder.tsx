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
import { usePalette } from '../../theme/use-palette';
import { IconButton } from '../ui/icon-button';
import { LiveText } from '../ui/live-text';

/** The square codes can hold a GS1 Digital Link. */
const SQUARE_CODES = ['qr', 'datamatrix'] as const;
const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', ...SQUARE_CODES],
};

interface ViewfinderProps {
  onBarcode: (barcode: Barcode) => void;
  onMountError: () => void;
}

export function Viewfinder({ onBarcode, onMountError }: ViewfinderProps) {
  const { t } = useTranslation();
  const { scrim } = usePalette();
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
      <View className="z-10 flex-1 items-center justify-between gap-4 p-4">
        <View className="rounded-notice bg-black px-4 py-2">
          <LiveText variant="label" tone="white" className="text-center">
            {t(sawOtherCode ? 'scanner.notAProduct' : 'scanner.aim')}
          </LiveText>
        </View>
        {/* Its shadow dims all around it, so that it shows against a white pack too. */}
        <View
          className="-z-10 max-h-48 min-h-24 w-11/12 flex-1 rounded-notice border-4 border-white"
          style={{ boxShadow: `0 0 0 1000px ${scrim}` }}
        />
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
