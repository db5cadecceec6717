import { IMPORT_LIMITS } from '@/domain/import/refusals';
import type { Cell, MergedRange, Sheet } from '@/domain/import/workbook';
import { forEachYielding, type Yielder } from '@/domain/iteration';

const TAG_NAME = /^\/?[a-z][\w:]*/i;
const HIDDEN_TAGS = new Set(['script', 'style', 'title', 'xml']);
const LINE_BREAK_TAGS = /^\/?(?:br|p|div|h[1-6]|li|caption)$/;
const ENTITY = /&(?:#(\d{1,7})|#x([\da-f]{1,6})|([a-z]{2,6}));/gi;
const NAMED_ENTITIES = new Map(
  Object.entries({
    amp: '&',
    lt: '<',
    gt: '>',
    quot: '"',
    apos: "'",
    nbsp: ' ',
    rlm: '',
    lrm: '',
    zwnj: '',
    zwj: '',
  }).concat(Object.entries({ minus: '-', ndash: '-', mdash: '-', euro: '€', pound: '£', rsquo: "'" })),
);
const MAXIMUM_CODE_POINT = 0x10ffff;

function decodeEntities(text: string): string {
  return text.replace(ENTITY, (entity, decimal?: string, hexadecimal?: string, name?: string) => {
    if (name) return NAMED_ENTITIES.get(name.toLowerCase()) ?? entity;
    const codePoint = decimal ? Number(decimal) : parseInt(hexadecimal ?? '', 16);
    return codePoint <= MAXIMUM_CODE_POINT ? String.fromCodePoint(codePoint) : entity;
  });
}

function readSpan(tag: string, attribute: RegExp): number {
  return Math.max(1, Number(attribute.exec(tag)?.[1] ?? 1));
}

/** Lays every table of a page out in one grid, with the text between the tables as rows of one cell. */
class GridBuilder {
  readonly rows: Cell[][] = [];
  readonly mergedRanges: MergedRange[] = [];
  private row: Cell[] | null = null;
  private isInCell = false;
  private columnIndex = 0;
  private nextColumnIndex = 0;
  private text = '';
  /** Per column, the index of the last row that a cell from above covers. */
  private coveredUntil: number[] = [];

  addText(text: string): void {
    this.text += text;
  }

  addTag(name: string, tag: string): void {
    if (name === 'td' || name === 'th') this.startCell(tag);
    else if (name === '/td' || name === '/th') this.flushText();
    else if (name === 'tr' || name === '/tr' || name === 'table' || name === '/table') {
      this.flushText();
      this.row = null;
      if (name.endsWith('table')) this.coveredUntil = [];
    } else if (LINE_BREAK_TAGS.test(name)) {
      if (this.isInCell) this.text += ' ';
      else this.flushText();
    }
  }

  flushText(): void {
    const text = this.text === '' ? '' : decodeEntities(this.text).replace(/\s+/g, ' ').trim();
    if (this.isInCell && this.row) {
      if (this.columnIndex < IMPORT_LIMITS.columnCount) this.row[this.columnIndex] = text;
    } else if (text !== '' && !this.row) this.rows.push([text]);
    this.text = '';
    this.isInCell = false;
  }

  private startCell(tag: string): void {
    this.flushText();
    if (!this.row) {
      this.row = [];
      this.rows.push(this.row);
      this.nextColumnIndex = 0;
    }
    const startRow = this.rows.length - 1;
    let startColumn = this.nextColumnIndex;
    while ((this.coveredUntil[startColumn] ?? -1) >= startRow) startColumn += 1;
    const endColumn = startColumn + readSpan(tag, /colspan\s*=\s*["']?(\d{1,4})/i) - 1;
    const endRow = startRow + readSpan(tag, /rowspan\s*=\s*["']?(\d{1,5})/i) - 1;
    if (endRow > startRow) {
      this.mergedRanges.push({ startRow, endRow, startColumn, endColumn });
      for (let index = startColumn; index <= Math.min(endColumn, IMPORT_LIMITS.columnCount); index++) {
        this.coveredUntil[index] = endRow;
      }
    }
    this.columnIndex = startColumn;
    this.nextColumnIndex = endColumn + 1;
    this.isInCell = true;
  }
}

/**
 * Reads a web page that a bank saved as .xls. SheetJS's HTML reader leaves `&#1575;` undecoded and
 * drops the text around the tables, which names the bank and the currency.
 */
export async function readHtmlTables(
  html: string,
  yielder: Yielder,
): Promise<Pick<Sheet, 'rows' | 'mergedRanges'>> {
  const grid = new GridBuilder();
  let hiddenUntil: string | null = null;
  await forEachYielding(html.split('<'), yielder, (part, index) => {
    const name = index === 0 ? undefined : TAG_NAME.exec(part)?.[0].toLowerCase();
    if (part.startsWith('!--') && !hiddenUntil) hiddenUntil = '-->';
    if (hiddenUntil === '-->') {
      const commentEnd = part.indexOf('-->');
      if (commentEnd < 0) return;
      hiddenUntil = null;
      grid.addText(part.slice(commentEnd + 3));
      return;
    }
    if (hiddenUntil && name !== hiddenUntil) return;
    hiddenUntil = name && HIDDEN_TAGS.has(name) ? `/${name}` : null;
    const isMarkup = name !== undefined || /^[!?]/.test(part);
    const tagEnd = isMarkup ? part.indexOf('>') : -1;
    if (name) grid.addTag(name, part.slice(0, tagEnd));
    if (!hiddenUntil) grid.addText(isMarkup || index === 0 ? part.slice(tagEnd + 1) : `<${part}`);
  });
  grid.flushText();
  return grid;
}

/** False for a page without a table, and for a download that was cut off inside one. */
export function hasClosedTable(html: string): boolean {
  const lastCellIndex = Math.max(html.lastIndexOf('<td'), html.lastIndexOf('<TD'));
  return lastCellIndex >= 0 && /<\/table/i.test(html.slice(lastCellIndex));
}
