import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { parse } from 'csv-parse';

/** Small reads, so that requests are answered between them. */
const CHUNK_BYTES = 16_384;

/** Each row's cells under the headings asked for, in that order. A column that the file lacks is undefined. */
export async function* csvRows(path: string, headings: RegExp[]): AsyncGenerator<(string | undefined)[]> {
  const parser = parse({ bom: true, skip_empty_lines: true });
  // A failure of either stream reaches the loop through the parser.
  pipeline(createReadStream(path, { highWaterMark: CHUNK_BYTES }), parser, () => {});
  let columns: number[] | undefined;
  for await (const row of parser as AsyncIterable<string[]>) {
    if (columns) yield columns.map((column) => (column < 0 ? undefined : row[column]));
    else columns = headings.map((heading) => row.findIndex((text) => heading.test(text)));
  }
}
