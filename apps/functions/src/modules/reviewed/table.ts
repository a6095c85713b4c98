import { attempt } from 'es-toolkit';
import Papa from 'papaparse';
import { InputError } from '../../lib/input-error';

/** A blank warning cell means "none", so a missing warning column must not. */
const REQUIRED_COLUMNS = [
  'barcode',
  'name',
  'ingredients',
  'allergens',
  'may_contain',
] as const;
const COLUMNS = [
  ...REQUIRED_COLUMNS,
  'brand',
  'category',
  'marks',
  'halal_certifier',
  'kosher_certifier',
] as const;
export type Column = (typeof COLUMNS)[number];

const DELIMITERS = [',', ';', '\t', '|'];

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cell: (column: Column) => string;
  /** Why its cells cannot be trusted to be in their columns. */
  damage: string | null;
}

export interface Table {
  rows: Row[];
  ignoredColumns: string[];
}

/** Finds the table in a CSV file, whatever stands above its header. */
export function readTable(bytes: Uint8Array): Table {
  const [, text] = attempt(() =>
    new TextDecoder('utf-8', { fatal: true }).decode(bytes),
  );
  if (text === null) {
    throw new InputError(
      'This file is not UTF-8 text. Save the sheet as "CSV UTF-8".',
    );
  }
  for (const delimiter of DELIMITERS) {
    const parsed = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
      delimiter,
      transform: (cell) => cell.normalize().trim(),
    });
    const header = parsed.data.find(isHeader);
    if (header) return tableUnder(header, parsed);
  }
  throw new InputError(
    `No header row was found. It needs the columns ${REQUIRED_COLUMNS.join(', ')}.`,
  );
}

function tableUnder(
  header: string[],
  { data, errors }: Papa.ParseResult<string[]>,
): Table {
  const columns = header.map(columnOf);
  const headerAt = data.indexOf(header);
  const missing = REQUIRED_COLUMNS.find((column) => !columns.includes(column));
  const doubled = columns.find(
    (column, at) => column && columns.indexOf(column) < at,
  );
  if (missing ?? doubled) {
    const fault = missing
      ? `no "${missing}" column`
      : `two "${doubled}" columns`;
    throw new InputError(`Row ${headerAt + 1}: the header has ${fault}.`);
  }

  const misquoted = new Set(errors.map(({ row }) => row));
  const cellsNeeded =
    Math.max(...REQUIRED_COLUMNS.map((column) => columns.indexOf(column))) + 1;
  function damageTo(cells: string[], at: number): string | null {
    if (misquoted.has(at))
      return 'a quotation mark is out of place or not closed.';
    if (cells.length < cellsNeeded)
      return 'it has fewer cells than the header. Is it cut off?';
    const isShifted =
      cells.length > header.length ||
      cells.some((cell, column) => cell && !header[column]);
    return isShifted
      ? 'it has cells under no heading. Text with commas needs quotation marks around it.'
      : null;
  }

  const rows = data.flatMap((cells, at) => {
    if (at <= headerAt || isHeader(cells) || !cells.some(Boolean)) return [];
    const cell = (column: Column) => cells[columns.indexOf(column)] ?? '';
    return { number: at + 1, cell, damage: damageTo(cells, at) };
  });
  return {
    rows,
    ignoredColumns: header.filter((title) => title && !columnOf(title)),
  };
}

function isHeader(cells: string[]): boolean {
  return cells.filter(columnOf).length >= 2;
}

const lettersOf = (text: string) =>
  text.toLowerCase().replace(/[^a-z0-9]/g, '');
const COLUMN_BY_LETTERS = new Map(
  COLUMNS.map((column) => [lettersOf(column), column]),
);

function columnOf(title: string): Column | undefined {
  return COLUMN_BY_LETTERS.get(lettersOf(title));
}
