import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { Command, InvalidArgumentError, Option } from 'commander';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { InputError } from '../lib/input-error';
import {
  createCatalogue,
  type Catalogue,
} from '../modules/catalogue/catalogue';

/** A command that reads one file into a project's Firestore. */
export function importCommand(
  script: string,
  fileDescription: string,
): Command {
  return new Command(`npm run ${script} --`)
    .argument('<file>', fileDescription, existingFile)
    .addOption(
      new Option('--project <id>', 'the Firebase project to write to').env(
        'GCLOUD_PROJECT',
      ),
    );
}

export function run(command: Command): void {
  command.parseAsync().catch((error: Error) => {
    const preface = error instanceof InputError ? '' : 'The import stopped: ';
    command.error(preface + error.message);
  });
}

export function openCatalogue(projectId: string | undefined): Catalogue {
  if (!projectId) {
    throw new InputError('Name the Firebase project with --project.');
  }
  return createCatalogue(getFirestore(initializeApp({ projectId })));
}

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

function existingFile(path: string): string {
  // npm runs scripts from the root, and keeps the caller's folder here.
  const file = resolve(process.env.INIT_CWD ?? '', path);
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) {
    throw new InvalidArgumentError('There is no such file.');
  }
  return file;
}
