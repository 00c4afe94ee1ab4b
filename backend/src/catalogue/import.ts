import { statSync } from 'node:fs';
import { basename } from 'node:path';
import { Presets, SingleBar } from 'cli-progress';
import type { Database } from '../database/open';
import { cafesDir, listCafeFiles } from './cafe-files';
import { loadGeography } from './geography';
import type { LeftOutReason, Reading } from './source-record';
import { readCafeFile } from './sources/read-file';
import { storeReadings, type Changes } from './store-readings';

interface ImportOptions {
  db: Database;
  dataDir: string;
  /** Files or folders. The default is the cafes folder of `dataDir`. */
  paths?: string[];
}

type ImportSummary = Changes & { leftOut: Partial<Record<LeftOutReason, number>> };

/** The part of the progress bar that reading fills; merging fills the rest. */
const READING_SHARE = 0.6;

function describeSummary({ added, changed, merged, total, leftOut }: ImportSummary): string {
  const figure = (count: number) => count.toLocaleString('en');
  const reasons = Object.entries(leftOut).sort(([, a], [, b]) => b - a);
  const leftOutCount = reasons.reduce((sum, [, count]) => sum + count, 0);
  return [
    `Added ${figure(added)}, changed ${figure(changed)}, merged ${figure(merged)}, left out ${figure(leftOutCount)}.`,
    ...reasons.map(([reason, count]) => `${figure(count).padStart(11)}  ${reason}`),
    `Cafes in the catalogue: ${figure(total)}.`,
  ].join('\n');
}

/** Reads every file and only then writes, so that a fault in one file leaves the catalogue as it was. */
export async function importCatalogue({ db, dataDir, paths = [] }: ImportOptions): Promise<ImportSummary> {
  const files = listCafeFiles(paths.length > 0 ? paths : [cafesDir(dataDir)]);
  const bytes = files.reduce((sum, file) => sum + statSync(file).size, 0);
  const bar = new SingleBar(
    { format: 'Importing {bar} {percentage}% {step}', barsize: 30, clearOnComplete: true },
    Presets.shades_classic,
  );
  if (!process.stderr.isTTY) console.error('Importing cafes…');
  bar.start(bytes / READING_SHARE, 0, { step: 'areas' });

  let summary: ImportSummary;
  try {
    const geography = await loadGeography(dataDir);
    const leftOut: ImportSummary['leftOut'] = {};
    const readings = new Map<string, Reading>();
    for (const file of files) {
      bar.update({ step: basename(file) });
      const reading = await readCafeFile(file, {
        geography,
        leaveOut: (reason) => (leftOut[reason] = (leftOut[reason] ?? 0) + 1),
        onBytes: (count) => bar.increment(count),
      });
      readings.set(file, reading);
    }
    bar.update(bytes, { step: 'merging and saving' });
    if (process.stderr.isTTY) bar.render();
    summary = { ...storeReadings(db, readings, geography), leftOut };
  } finally {
    bar.stop();
  }
  console.error(describeSummary(summary));
  return summary;
}
