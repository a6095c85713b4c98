import { readFile } from 'node:fs/promises';
import { InputError } from '../lib/input-error';
import type { SourceRecord } from '../modules/catalogue/source-record';
import { readSheet } from '../modules/reviewed/sheet';
import { counted, importCommand, openCatalogue, run } from './command';

interface Options {
  project?: string;
  dryRun: boolean;
}

async function importReviewed(file: string, { project, dryRun }: Options) {
  const { records, problems, notes } = readSheet(await readFile(file));
  for (const note of notes) console.log(note);
  if (problems.length > 0) {
    throw new InputError([...problems, 'Nothing was written.'].join('\n'));
  }

  const products = (count: number) => counted(count, 'reviewed product');
  if (dryRun) {
    for (const record of records) console.log(describe(record));
    console.log(`Dry run: ${products(records.length)} would be written.`);
  } else {
    const written = await openCatalogue(project).add('reviewed', records);
    console.log(`Wrote ${products(written)}.`);
  }
}

function describe({
  code,
  name,
  allergenTags,
  traceTags,
  certificationTags,
}: SourceRecord) {
  const listed = (tags: string[]) => tags.join(', ') || 'none';
  return `${code} ${name}. Allergens: ${listed(allergenTags)}. May contain: ${listed(traceTags)}. Marks: ${listed(certificationTags)}.`;
}

run(
  importCommand(
    'reviewed:import',
    'a CSV file laid out as apps/functions/templates/reviewed-products.csv',
  )
    // Without the "--" before it, npm takes this flag for its own and passes it on as a variable.
    .option(
      '--dry-run',
      'check the file and write nothing',
      process.env.npm_config_dry_run === 'true',
    )
    .action(importReviewed),
);
