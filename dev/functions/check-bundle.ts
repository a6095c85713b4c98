// Installs and loads the deploy bundle away from the workspace, as Cloud Functions will.
import { deepStrictEqual } from 'node:assert';
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const FUNCTIONS = [
  'deleteAccount',
  'lookupProduct',
  'syncProfiles',
  'voteOnRoadmap',
];

process.env.METADATA_SERVER_DETECTION = 'none';
const folder = mkdtempSync(join(tmpdir(), 'meercart-functions-'));
try {
  cpSync('apps/functions/dist', folder, { recursive: true });
  execSync('npm install --no-audit --no-fund --loglevel=error', {
    cwd: folder,
    stdio: 'inherit',
  });
  const bundle = createRequire(__filename)(folder) as object;
  deepStrictEqual(Object.keys(bundle).sort(), FUNCTIONS);
  console.log(`The bundle installs alone and exports ${FUNCTIONS.join(', ')}.`);
} finally {
  rmSync(folder, { recursive: true });
}
