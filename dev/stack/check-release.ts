import { exitWithReason, run } from './commands';
import { OFFLINE_TOOLS } from './environment';
import { requireReleaseSources } from './release-sources';

async function checkRelease(): Promise<void> {
  Object.assign(process.env, OFFLINE_TOOLS);
  // Hermes ships no compiler for Linux on Arm.
  const hasHermes = process.platform !== 'linux' || process.arch === 'x64';
  await run(
    `expo export --platform ios --platform android --source-maps ${hasHermes ? '' : '--no-bytecode'}`,
    'apps/mobile',
  );
  for (const platform of ['ios', 'android']) {
    await requireReleaseSources(`apps/mobile/dist/_expo/static/js/${platform}`);
    console.log(`The ${platform} release bundle holds no dev or test code.`);
  }
}

await checkRelease().catch(exitWithReason);
