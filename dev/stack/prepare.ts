import { LOOPBACK } from '../addresses';
import { run } from './commands';
import { adminEnvironment } from './environment';
import { requireFreePorts } from './ports';
import { findProgram } from './programs';
import { copyVendorFiles } from './vendor-files';

/** Checks this computer, points later commands at the emulators, and builds what they load. */
export async function prepareStack(host = LOOPBACK): Promise<void> {
  findProgram('firebase');
  findProgram('java');
  for (const address of new Set([LOOPBACK, host])) {
    await requireFreePorts(address);
  }
  Object.assign(process.env, adminEnvironment(host), {
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    // By file: the other way opens a port on every interface.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    no_proxy: `${LOOPBACK},${host}`,
  });
  await copyVendorFiles();
  await run('npm run --silent dev:bundle');
}
