import '@expo/metro-runtime';
import './barcode-reader';
import { Root } from '@meercart/mobile/src/root';
import { createFunctionsClient } from '@meercart/mobile/src/services/functions-client';
import { deviceNetwork } from '@meercart/mobile/src/services/network';
import type { Services } from '@meercart/mobile/src/services/services';
import { registerRootComponent } from 'expo';
import { View } from 'react-native';
import { functionsUrl } from '../addresses';
import { localBilling } from './billing/local-billing';
import { StorePanel } from './billing/store-panel';
import { devHost } from './dev-host';
import { emulatorAuth } from './emulator-auth';
import { mediaStore } from './media-store';
import { textReader } from './text-reader';

const services: Services = {
  auth: emulatorAuth,
  functions: createFunctionsClient(functionsUrl(devHost)),
  network: deviceNetwork,
  billing: localBilling,
  mediaStore,
  textReader,
};

registerRootComponent(() => (
  <View style={{ flex: 1 }}>
    <Root services={services} />
    <StorePanel />
  </View>
));
