import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import { ServicesContext } from '../services/services';

const UNREACHABLE = {
  functions: { call: async () => ({ outcome: 'failed' }) },
  network: { isOffline: async () => false, onReconnect: () => () => {} },
  billing: null,
  mediaStore: null,
};

/** Mounts the real routes, as a phone runs them, over the given services. */
export function renderApp(initialUrl, services = {}) {
  const all = { ...UNREACHABLE, ...services };
  return renderRouter(path.join(__dirname, '../app'), {
    initialUrl,
    wrapper: ({ children }) => (
      <ServicesContext value={all}>{children}</ServicesContext>
    ),
  });
}
