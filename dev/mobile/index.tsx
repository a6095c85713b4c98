import '@expo/metro-runtime';
import './barcode-reader';
import { Root } from '@meercart/mobile/src/root';
import { createFunctionsClient } from '@meercart/mobile/src/services/functions-client';
import { deviceNetwork } from '@meercart/mobile/src/services/network';
import type { Services } from '@meercart/mobile/src/services/services';
import { registerRootComponent } from 'expo';
import { functionsUrl } from '../addresses';
import { devHost } from './dev-host';

const services: Services = {
  functions: createFunctionsClient(functionsUrl(devHost)),
  network: deviceNetwork,
  billing: null,
  mediaStore: null,
};

registerRootComponent(() => <Root services={services} />);
