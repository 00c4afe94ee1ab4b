import { Argument, InvalidArgumentError, type Command } from 'commander';
import * as z from 'zod';
import { DOWNLOADS, OVERPASS_URL, PARTS, type Part } from '../catalogue/fetch/downloads';
import { fetchData, type FetchSummary } from '../catalogue/fetch/fetch-data';
import { terminalProgress } from '../catalogue/fetch/terminal-progress';
import { writableDataDir } from '../catalogue/fetch/writable-data-dir';
import { OperatorError } from '../errors';
import { settingsOf } from './options';

function httpUrl(value: string): string {
  if (z.url({ protocol: /^https?$/ }).safeParse(value).success) return value;
  throw new InvalidArgumentError('Expected an http or https address.');
}

function report({ fetched, fresh, failed, untried }: FetchSummary): void {
  console.log(
    `Fetched: ${fetched.length}. Less than a day old, so kept: ${fresh.length}. Failed: ${failed.length}.`,
  );
  if (failed.length === 0) return console.log('Run `import` to bring the files into the catalogue.');
  throw new OperatorError(
    [
      ...failed.map(({ file, reason }) => `${file}: ${reason}`),
      ...(untried.length > 0 ? [`Prefectures not asked for after that: ${untried.length}.`] : []),
      'Earlier copies of these files are unchanged. Run the command again to continue.',
    ].join('\n'),
  );
}

async function run(parts: Part[], options: { force?: boolean; overpassUrl: string }, command: Command) {
  const configured = settingsOf(command).dataDir;
  const dataDir = writableDataDir(configured);
  console.log(`Downloading into ${dataDir}`);
  if (dataDir !== configured)
    console.log(
      `${configured} is only read. With CAFE_DATA_DIR unset, the new folder is used in its place from now on.`,
    );
  const progress = terminalProgress();
  const plan = { ...options, dataDir, downloads: DOWNLOADS, parts: parts.length > 0 ? parts : PARTS };
  report(await fetchData(plan, progress).finally(progress.end));
}

export function addDataCommand(program: Command): void {
  program
    .command('data')
    .description('manage the source files')
    .command('fetch')
    .description('download the public source files into the data folder')
    .addArgument(new Argument('[parts...]', 'what to download; all when omitted').choices(PARTS))
    .option('--force', 'also download the files that are less than a day old')
    .option('--overpass-url <url>', 'the Overpass server to ask', httpUrl, OVERPASS_URL)
    .action(run);
}
