import which from 'which';

const PROGRAMS = {
  firebase: {
    commands: ['firebase'],
    advice:
      'The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools@14',
  },
  java: {
    commands: ['java'],
    advice:
      'Java is not on PATH. The Firestore emulator needs Java 17 or later.',
  },
  chromium: {
    commands: process.env.CHROMIUM_PATH
      ? [process.env.CHROMIUM_PATH]
      : ['chromium', 'chromium-browser', 'google-chrome'],
    advice:
      'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to Chromium or Chrome.',
  },
};

export type Program = keyof typeof PROGRAMS;

/** A prerequisite's full path. A missing one throws the advice on getting it. */
export function findProgram(program: Program): string {
  const { commands, advice } = PROGRAMS[program];
  const path = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!path) throw new Error(advice);
  return path;
}
