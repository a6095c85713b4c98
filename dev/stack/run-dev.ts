import { PassThrough } from 'node:stream';
import { concurrently } from 'concurrently';
import waitOn from 'wait-on';
import { functionsUrl, LOOPBACK, PORTS } from '../addresses';
import { exitWithReason, run } from './commands';
import { readDevOptions } from './dev-options';
import { emulatorFlags } from './emulator-flags';
import { prepareStack } from './prepare';
import { chooseLiveSources, startStandInSources } from './sources';
import { welcome } from './welcome';

async function runDev(): Promise<void> {
  const { live, host, listings } = await readDevOptions(process.argv.slice(2));
  await prepareStack(host);
  if (live) chooseLiveSources();
  else await startStandInSources(host, listings);

  const { result, commands } = concurrently(
    [
      {
        name: 'firebase',
        command: `firebase emulators:start ${await emulatorFlags(host)}`,
      },
      {
        name: 'esbuild',
        command: 'npm run --silent dev:bundle -- --watch=forever',
      },
      {
        name: 'expo',
        cwd: 'dev/mobile',
        command: `expo start --dev-client --port ${PORTS.app} ${host === LOOPBACK ? '--localhost' : '--lan'}`,
        env: { REACT_NATIVE_PACKAGER_HOSTNAME: host },
      },
    ],
    {
      killOthersOn: ['success', 'failure'],
      prefixColors: ['auto'],
      outputStream: quietAfterCtrlC(),
    },
  );

  const appUrl = `http://${host}:${PORTS.app}`;
  whenAnswering([`${functionsUrl(host)}/lookupProduct`, `${appUrl}/status`])
    .then(() => run('npm run --silent dev:seed'))
    .then(() => console.log(welcome(appUrl, live)))
    .catch((error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
      commands.forEach((command) => command.kill());
    });

  await result.catch(() => {
    throw new Error('Meercart stopped. The reason is above.');
  });
}

/** The emulators get Ctrl-C from the terminal and from concurrently, and complain of the second. */
function quietAfterCtrlC(): PassThrough {
  const output = new PassThrough();
  output.pipe(process.stdout);
  process.once('SIGINT', () => output.unpipe().resume());
  return output;
}

function whenAnswering(resources: string[]): Promise<void> {
  return waitOn({
    resources,
    // The emulator says 404 until it has loaded the functions.
    validateStatus: (status) => status !== 404,
    simultaneous: 1,
  });
}

await runDev().catch(exitWithReason);
process.exit();
