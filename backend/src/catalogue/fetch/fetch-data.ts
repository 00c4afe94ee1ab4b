import { statSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@cafe-finder/domain/hours/japan-time';
import { PREFECTURES } from '@cafe-finder/domain/prefectures';
import { downloadFile } from './download-file';
import type { Download, Part } from './downloads';
import { overpassFile, queryOverpass } from './overpass';
import { HostError, withRetries, type Progress } from './requests';

const OVERPASS_PAUSE_S = 5;

export interface FetchPlan {
  dataDir: string;
  parts: readonly Part[];
  downloads: Download[];
  overpassUrl: string;
  /** Also fetch the files that are less than a day old. */
  force?: boolean;
}

export interface FetchSummary {
  fetched: string[];
  fresh: string[];
  failed: { file: string; reason: string }[];
  /** Prefectures that were not asked for, after Overpass had failed. */
  untried: string[];
}

/** Fetches one file at a time. A file that fails keeps its earlier content. */
export async function fetchData(plan: FetchPlan, progress: Progress): Promise<FetchSummary> {
  const { dataDir, parts } = plan;
  const summary: FetchSummary = { fetched: [], fresh: [], failed: [], untried: [] };

  function isDue(file: string): boolean {
    const changedMs = statSync(join(dataDir, file), { throwIfNoEntry: false })?.mtimeMs ?? 0;
    const due = plan.force || Date.now() - changedMs >= DAY_MS;
    if (!due) summary.fresh.push(file);
    return due;
  }

  async function obtain(file: string, attempt: () => Promise<void>): Promise<boolean> {
    try {
      await withRetries(file, progress, attempt);
      summary.fetched.push(file);
      return true;
    } catch (error) {
      if (!(error instanceof HostError)) throw error;
      summary.failed.push({ file, reason: error.message });
      return false;
    }
  }

  for (const download of plan.downloads.filter(({ part, file }) => parts.includes(part) && isDue(file))) {
    progress.say(`Fetching ${download.file}`);
    await obtain(download.file, () => downloadFile(download, dataDir, progress));
  }

  const prefectures = parts.includes('osm')
    ? PREFECTURES.filter(({ code }) => isDue(overpassFile(code)))
    : [];
  for (const [index, { code, latin }] of prefectures.entries()) {
    if (index > 0) await progress.wait(OVERPASS_PAUSE_S);
    progress.say(`Asking Overpass for ${latin} (${index + 1} of ${prefectures.length})`);
    if (await obtain(overpassFile(code), () => queryOverpass(plan.overpassUrl, code, dataDir))) continue;
    // A server that refuses or is overloaded is not helped by the remaining queries.
    summary.untried = prefectures.slice(index + 1).map((prefecture) => overpassFile(prefecture.code));
    break;
  }
  return summary;
}
