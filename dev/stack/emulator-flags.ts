import { readFile, writeFile } from 'node:fs/promises';
import { z } from 'zod';
import { LOOPBACK, PORTS, PROJECT_ID } from '../addresses';

const SETTINGS = 'test/firebase.json';
const SETTINGS_FOR_PHONE = 'test/firebase.phone.json';

const settingsSchema = z.looseObject({ emulators: z.looseObject({}) });

/** The flags for `firebase emulators:start` and `emulators:exec`. */
export async function emulatorFlags(host = LOOPBACK): Promise<string> {
  const settings = host === LOOPBACK ? SETTINGS : await openToPhone(host);
  return `--config ${settings} --project ${PROJECT_ID} --only auth,firestore,functions --log-verbosity QUIET`;
}

/** The CLI reads addresses from a file alone. Firestore stays closed: the app never calls it. */
async function openToPhone(host: string): Promise<string> {
  const settings = settingsSchema.parse(
    JSON.parse(await readFile(SETTINGS, 'utf8')),
  );
  settings.emulators.auth = { host, port: PORTS.auth };
  settings.emulators.functions = { host, port: PORTS.functions };
  await writeFile(SETTINGS_FOR_PHONE, JSON.stringify(settings));
  return SETTINGS_FOR_PHONE;
}
