import Papa from 'papaparse';

import { IMPORT_LIMITS, refuse, type ImportResult } from '@/domain/import/refusals';
import type { Row } from '@/domain/import/workbook';
import type { Yielder } from '@/domain/iteration';

/** In order of preference. Commas come last because amounts and descriptions contain them. */
const DELIMITERS = ['\t', ';', '|', '؛', ','];
const DELIMITER_DECLARATION = /^"?sep=(.)"?[\t,;]*(?=\n)/i;
const SAMPLE_LENGTH = 16_000;
const LINES_PER_SLICE = 200;
/** A quoted cell can span this many lines. More than that means that a quote was never closed. */
const MAXIMUM_RECORD_LINE_COUNT = 20;
const DATE_OR_NUMBER = /^[\s"]*[-+(]?[\d٠-٩][\d٠-٩.,٫٬/: )-]*"?$/;

/** The delimiter that yields the most whole dates and numbers, and rows of several cells. */
function chooseDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.filter((delimiter) => sample.includes(delimiter));
  const scores = candidates.map((delimiter) => {
    const rows = parseLines([sample], delimiter).data.filter((row) => row.length >= 3);
    return rows.length + rows.flat().filter((cell) => DATE_OR_NUMBER.test(cell)).length;
  });
  return candidates[scores.indexOf(Math.max(...scores))] ?? ',';
}

function parseLines(lines: readonly string[], delimiter: string): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(lines.join('\n'), { delimiter, newline: '\n' });
}

/** Parses the record that starts at `lines[start]`. A line whose quotes do not pair is split as it stands. */
function parseRecord(
  lines: readonly string[],
  start: number,
  delimiter: string,
): { row: Row; lineCount: number } {
  for (let lineCount = 1; lineCount <= MAXIMUM_RECORD_LINE_COUNT; lineCount++) {
    const { data, errors } = parseLines(lines.slice(start, start + lineCount), delimiter);
    if (errors.length === 0) return { row: data[0] ?? [], lineCount };
    if (errors.some(({ code }) => code !== 'MissingQuotes')) break;
  }
  return { row: (lines[start] ?? '').split(delimiter), lineCount: 1 };
}

/** Removes what keeps a quoted cell from being recognized: Excel's `="007"`, and spaces before the quote. */
function normalizeQuotedCells(line: string, delimiter: string): string {
  if (!line.includes('="') && !line.includes(' "')) return line;
  const cell = `(^|[${delimiter}])(?: *=?("[^"]*") *|"="("[^"]*")"")(?=[${delimiter}]|$)`;
  return line.replace(new RegExp(cell, 'g'), '$1$2$3');
}

/** Splits separated text into cells, all kept as text. */
export async function readDelimitedText(
  text: string,
  { yieldThread }: Yielder,
): Promise<ImportResult<Row[]>> {
  const unixText = text.replace(/\r\n?/g, '\n');
  const declaration = DELIMITER_DECLARATION.exec(unixText);
  const delimiter =
    DELIMITERS.find((candidate) => candidate === declaration?.[1]) ?? chooseDelimiter(unixText);
  await yieldThread();
  const lines = unixText.split('\n', IMPORT_LIMITS.lastRowNumber + 1);
  if (lines.length > IMPORT_LIMITS.lastRowNumber) return refuse('too_many_rows');
  if (declaration) lines.shift();

  const rows: Row[] = [];
  for (let start = 0; start < lines.length;) {
    await yieldThread();
    const end = Math.min(start + LINES_PER_SLICE, lines.length);
    for (let index = start; index < end; index++)
      lines[index] = normalizeQuotedCells(lines[index] ?? '', delimiter);
    const { data, errors } = parseLines(lines.slice(start, end), delimiter);
    if (errors.length === 0) {
      rows.push(...data);
      start = end;
    }
    while (start < end) {
      const { row, lineCount } = parseRecord(lines, start, delimiter);
      rows.push(row);
      start += lineCount;
    }
  }
  return {
    ok: true,
    value: rows.map((row) =>
      row.length > IMPORT_LIMITS.columnCount ? row.slice(0, IMPORT_LIMITS.columnCount) : row,
    ),
  };
}
