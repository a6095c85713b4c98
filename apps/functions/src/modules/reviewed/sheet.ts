import {
  MAX_LABEL_LENGTH,
  readLabel,
  type LabelProblem,
} from '@meercart/screening';
import { FAITHS } from '@meercart/shared';
import { uniq } from 'es-toolkit';
import { InputError } from '../../lib/input-error';
import {
  blankRecord,
  MAX_NAME_LENGTH,
  type SourceRecord,
} from '../catalogue/source-record';
import { readAllergens, readBarcode, readMarks, readText } from './cells';
import { readTable, type Column, type Row } from './table';

/** More scans than any product has, so that reviewed products lead a search. */
const REVIEWED_POPULARITY = 1_000_000;

const LIST_PROBLEMS: Record<LabelProblem, string> = {
  no_list: 'the engine finds no ingredient list',
  cut_off: 'the ingredient list looks cut off',
  unsupported_language: 'the engine does not read this language',
  too_long: 'the ingredient list is too long',
  too_deep: 'the ingredient list has too many nested brackets',
};

export interface Sheet {
  records: SourceRecord[];
  /** With any of these, nothing may be written. */
  problems: string[];
  /** What is imported as it stands, but deserves a look. */
  notes: string[];
}

export function readSheet(bytes: Uint8Array): Sheet {
  const { rows, ignoredColumns } = readTable(bytes);
  const sheet: Sheet = {
    records: [],
    problems:
      rows.length === 0 ? ['There are no products under the header.'] : [],
    notes: ignoredColumns.map((title) => `The column "${title}" is ignored.`),
  };
  const rowByCode = new Map<string, number>();

  for (const row of rows) {
    const placed = (message: string) => `Row ${row.number}: ${message}`;
    if (row.damage) {
      sheet.problems.push(placed(row.damage));
      continue;
    }
    const { record, problems } = readRecord(row);
    const earlier = record.code && rowByCode.get(record.code);
    if (earlier) problems.push(`row ${earlier} has the same barcode.`);
    else rowByCode.set(record.code, row.number);

    if (problems.length === 0) sheet.records.push(record);
    sheet.problems.push(...problems.map(placed));
    sheet.notes.push(...engineNotes(record.ingredientsText).map(placed));
  }
  return sheet;
}

function readRecord({ cell }: Row): {
  record: SourceRecord;
  problems: string[];
} {
  const problems: string[] = [];
  function read<Value>(column: Column, reader: (text: string) => Value) {
    try {
      return reader(cell(column));
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      problems.push(`${column} ${error.message}`);
      return null;
    }
  }
  const readName = (text: string) =>
    readText(text.replace(/\s+/g, ' '), MAX_NAME_LENGTH);
  const optional = (column: Column) =>
    cell(column) ? read(column, readName) : null;

  const category = optional('category');
  const record: SourceRecord = {
    ...blankRecord(read('barcode', readBarcode) ?? ''),
    name: read('name', readName) ?? '',
    brand: optional('brand'),
    categories: category ? [category] : [],
    ingredientsText: read('ingredients', (text) =>
      readText(text, MAX_LABEL_LENGTH),
    ),
    allergenTags: read('allergens', readAllergens) ?? [],
    traceTags: read('may_contain', readAllergens) ?? [],
    certificationTags: read('marks', readMarks) ?? [],
    popularity: REVIEWED_POPULARITY,
  };
  for (const faith of FAITHS) {
    const certifier = optional(`${faith}_certifier`);
    if (!certifier) continue;
    if (record.certificationTags.includes(faith))
      record.certifiers[faith] = certifier;
    else
      problems.push(
        `${faith}_certifier is filled in, but marks lacks "${faith}".`,
      );
  }
  return { record, problems };
}

/** A list that the engine cannot read in full gives shoppers Insufficient Data. */
function engineNotes(list: string | null): string[] {
  if (list === null) return [];
  const { problem, unread } = readLabel(list);
  const words = uniq(
    unread.map(({ start, end }) => `"${list.slice(start, end)}"`),
  );
  return [
    ...(problem ? [`${LIST_PROBLEMS[problem]}.`] : []),
    ...(words.length > 0
      ? [`the engine cannot read ${words.join(', ')}.`]
      : []),
  ];
}
