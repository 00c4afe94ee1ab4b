import { parse } from 'csv-parse/sync';
import Encoding from 'encoding-japanese';
import { foldText } from '@cafe-finder/domain/japanese-text';
import { unguardFormula } from '../export/formula-guard';
import { OWN_FIELDS, RowError, type OwnField, type RawRow } from './own-fields';

const SEPARATORS = [',', '\t', ';', '|'];
const REQUIRED: OwnField[] = ['name', 'lat', 'lng'];
const HEADER_WITHIN_LINES = 30;

const OTHER_HEADINGS: Partial<Record<OwnField, string[]>> = {
  name: ['店名', '店舗名', '名称', '名前'],
  nameKana: ['ふりがな', 'よみがな'],
  lat: ['latitude', '緯度'],
  lng: ['longitude', 'lon', 'long', '経度'],
  prefectureCode: ['都道府県', '都道府県コード'],
  address: ['住所', '所在地'],
  hours: ['opening_hours', '営業時間'],
  regularHolidays: ['定休日'],
  outlets: ['電源', 'コンセント'],
  parking: ['駐車場'],
  sellsBeans: ['豆販売'],
  ownRoast: ['自家焙煎'],
  breakfast: ['モーニング'],
  smoking: ['喫煙'],
};

const FIELD_BY_HEADING = new Map(
  OWN_FIELDS.flatMap((field) =>
    [field, ...(OTHER_HEADINGS[field] ?? [])].map((heading) => [foldText(heading), field]),
  ),
);
const fieldOf = (heading: string) => FIELD_BY_HEADING.get(foldText(heading));

/** The first line that names the required columns, under any separator. What stands above it is a title. */
function findHeader(text: string) {
  const lines = text.split('\n', HEADER_WITHIN_LINES);
  let missing = REQUIRED;
  for (const [linesAbove, line] of lines.entries()) {
    for (const delimiter of SEPARATORS) {
      const fields = line.split(delimiter).map(fieldOf);
      const lacks = REQUIRED.filter((field) => !fields.includes(field));
      if (lacks.length === 0) return { linesAbove, delimiter };
      if (lacks.length < missing.length) missing = lacks;
    }
  }
  throw new RowError(
    `it needs a header row with the columns name, lat and lng; not found: ${missing.join(', ')}`,
  );
}

function readCells(text: string, { linesAbove, delimiter }: ReturnType<typeof findHeader>): string[][] {
  // The title is blanked, not cut, so that the parser's messages count lines as the file does.
  const table = text.replace(new RegExp(`^([^\n]*\n){${linesAbove}}`), '\n'.repeat(linesAbove));
  return parse(table, {
    delimiter,
    record_delimiter: '\n',
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
  });
}

/** The rows of a CSV file as spreadsheets and people save it, numbered as a spreadsheet shows them. */
export function readCsvRows(bytes: Buffer, warn: (message: string) => void): RawRow[] {
  const text = Encoding.convert(bytes, { to: 'UNICODE', type: 'string' })
    .replace(/^\ufeff/, '')
    .replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  const table = readCells(text, header);
  const headings = table[header.linesAbove]!;
  const fields = headings.map(fieldOf);

  const twice = fields.find((field, column) => field && fields.indexOf(field) < column);
  if (twice) throw new RowError(`row ${header.linesAbove + 1} has two columns for ${twice}`);
  const unused = headings.filter((heading, column) => heading.trim() && !fields[column]);
  if (unused.length > 0) warn(`columns that are not cafe fields were ignored: ${unused.join(', ')}`);

  function toRecord(cells: string[]) {
    if (cells.slice(headings.length).some((cell) => cell.trim())) {
      throw new RowError(
        `it has more cells than the header; put quotes around text that holds "${header.delimiter}"`,
      );
    }
    return Object.fromEntries(
      fields.flatMap((field, at) => (field ? [[field, unguardFormula(cells[at] ?? '')]] : [])),
    );
  }

  const isBlank = (cells: string[]) => cells.every((cell) => !cell.trim());
  const isHeader = (cells: string[]) => cells.every((cell, column) => cell === headings[column]);
  return table.flatMap((cells, at) =>
    isBlank(cells) || isHeader(cells) ? [] : [{ where: `row ${at + 1}`, read: () => toRecord(cells) }],
  );
}
