import { defaultExclude, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    reporters: ['verbose'],
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{packages,apps,dev}/**/*.test.ts'],
          exclude: [...defaultExclude, '**/__tests__/**'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'emulator',
          include: ['test/{functions,rules}/**/*.test.ts'],
          setupFiles: ['test/emulator-setup.ts'],
          // The files share one set of emulators and one stand-in.
          fileParallelism: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
