import { once } from 'node:events';
import express from 'express';
import { LOOPBACK, PORTS } from '../addresses';
import { exitWithReason, run } from './commands';
import { emulatorFlags } from './emulator-flags';
import { prepareStack } from './prepare';
import { findProgram } from './programs';
import { startStandInSources } from './sources';

const WEB_BUILD = 'dev/mobile/dist';

// Function tests empty the emulators, so the seed comes after them.
const WITH_EMULATORS =
  'npm run test:emulator && npm run dev:seed && npm run test:browser';

async function serveWebBuild(): Promise<void> {
  const server = express()
    .use(express.static(WEB_BUILD))
    .use((_request, response) =>
      response.sendFile('index.html', { root: WEB_BUILD }),
    )
    .listen(PORTS.app, LOOPBACK);
  await once(server, 'listening');
}

async function runTests(): Promise<void> {
  findProgram('chromium');
  await prepareStack();
  await run('npm run test:unit');
  await run('npm run test:components');
  // Built first: beside a cold Metro, a function's first call can outlast the app's timeout.
  await run('expo export --platform web', 'dev/mobile');
  await serveWebBuild();
  await startStandInSources();
  await run(
    `firebase emulators:exec ${await emulatorFlags()} "${WITH_EMULATORS}"`,
  );
}

await runTests().catch(exitWithReason);
process.exit();
