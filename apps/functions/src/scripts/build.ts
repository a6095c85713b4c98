// Writes the folder that `firebase deploy` uploads. It has to install without the workspace.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { dependencies, name, version } from '../../package.json';

const NODE = '22';
const root = join(__dirname, '../..');

buildSync({
  entryPoints: [join(root, 'src/index.ts')],
  outfile: join(root, 'dist/index.js'),
  bundle: true,
  platform: 'node',
  target: `node${NODE}`,
  external: Object.keys(dependencies),
  logLevel: 'info',
});

const manifest = {
  name,
  version,
  private: true,
  main: 'index.js',
  engines: { node: NODE },
  dependencies,
};
writeFileSync(
  join(root, 'dist/package.json'),
  `${JSON.stringify(manifest, null, 2)}\n`,
);
