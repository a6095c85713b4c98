import { prepareZXingModule } from 'barcode-detector';

// expo-camera's browser scanner would otherwise fetch its decoder from a CDN.
void prepareZXingModule({
  overrides: { locateFile: (file: string) => `/vendor/${file}` },
});
