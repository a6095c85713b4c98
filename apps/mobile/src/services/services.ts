import { createContext, use } from 'react';
import type { Auth } from './auth/auth';
import type { Billing } from './billing';
import type { FunctionsClient } from './functions-client';
import type { MediaStore } from './media-store';
import type { Network } from './network';
import type { TextReader } from './text-reader';

/** All that touches the outside. Each entry point builds one and hands it in. */
export interface Services {
  auth: Auth;
  functions: FunctionsClient;
  network: Network;
  textReader: TextReader;
  /** Without one, the paywall says that the store is unavailable. */
  billing: Billing | null;
  /** Without one, a label keeps the picker's own photo. */
  mediaStore: MediaStore | null;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The entry point handed in no services.');
  return services;
}
