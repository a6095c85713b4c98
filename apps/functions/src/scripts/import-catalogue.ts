import { sum } from 'es-toolkit';
import { InputError } from '../lib/input-error';
import { countryId } from '../modules/open-food-facts/country-id';
import {
  importExportFile,
  type ImportTally,
} from '../modules/open-food-facts/export-file';
import { counted, importCommand, openCatalogue, run } from './command';

interface Options {
  project?: string;
  country?: string[];
}

async function importCatalogue(
  file: string,
  { project, country = [] }: Options,
) {
  const tally = await importExportFile(openCatalogue(project), {
    file,
    countries: country,
    onProgress: ({ rows, written }, shareRead) =>
      console.error(
        `${Math.floor(shareRead * 100)}%: ${counted(rows, 'row')} read, ${counted(written, 'product')} written`,
      ),
  });
  if (tally.rows === tally.skipped.malformed) {
    throw new InputError(
      'No line of this file is an Open Food Facts product. Give the JSONL export or a delta: one JSON object a line, in UTF-8, named .gz if it is gzipped.',
    );
  }
  console.log(summaryOf(tally, country));
}

function summaryOf(
  { rows, written, skipped, firstMalformedLine }: ImportTally,
  countries: string[],
) {
  const reasons: [count: number, reason: string][] = [
    [rows - written - sum(Object.values(skipped)), 'already up to date'],
    [skipped.other_country, `not sold in ${countries.join(' or ')}`],
    [skipped.unscannable, 'a shop’s own code, or no valid barcode'],
    [skipped.malformed, `malformed, the first on line ${firstMalformedLine}`],
  ];
  return [
    `Read ${counted(rows, 'row')}, wrote ${counted(written, 'product')}.`,
    ...reasons
      .filter(([count]) => count > 0)
      .map(([count, reason]) => `Skipped ${counted(count, 'row')}: ${reason}.`),
  ].join('\n');
}

run(
  importCommand(
    'catalog:import',
    'Open Food Facts’ JSONL export or a delta, gzipped or not',
  )
    .option(
      '--country <names>',
      'take only products sold in these countries, such as us,canada',
      (names, earlier: string[] = []) => [
        ...earlier,
        ...names.split(',').map(countryId),
      ],
    )
    .action(importCatalogue),
);
