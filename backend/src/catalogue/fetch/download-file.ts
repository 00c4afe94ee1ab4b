import { createReadStream, existsSync } from 'node:fs';
import { appendFile, mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import type { Download } from './downloads';
import { HostError, refusal, USER_AGENT, type Progress } from './requests';

const HEAD_BYTES = 4096;

/** Where a file grows until it is whole. The import does not look there. */
export const partialPath = (dataDir: string, file: string) => join(dataDir, '.partial', file);

export async function writePartial(path: string, content: string): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}

export async function putInPlace(dataDir: string, file: string): Promise<void> {
  await mkdir(dirname(join(dataDir, file)), { recursive: true });
  await rename(partialPath(dataDir, file), join(dataDir, file));
}

/** Catches an error page that came with status 200. */
async function hasItsFormat(path: string): Promise<boolean> {
  if (path.endsWith('.csv'))
    return /^[^<{\n]*,.*\r?\n./.test(await text(createReadStream(path, { end: HEAD_BYTES })));
  const content = await text(createReadStream(path));
  try {
    return typeof JSON.parse(content) === 'object';
  } catch {
    return false;
  }
}

/** What `If-Range` can ask about. A weak ETag does not promise the same bytes. */
function versionOf({ headers }: Response): string {
  if (headers.has('content-encoding')) return '';
  const etag = headers.get('etag');
  return etag && !etag.startsWith('W/') ? etag : (headers.get('last-modified') ?? '');
}

/** One attempt. It continues an earlier one if the host still has the same version, and replaces the file only when whole. */
export async function downloadFile(
  { file, url }: Download,
  dataDir: string,
  progress: Progress,
): Promise<void> {
  const partial = partialPath(dataDir, file);
  const versionFile = `${partial}.version`;
  const discard = () => Promise.all([partial, versionFile].map((path) => rm(path, { force: true })));
  const version = existsSync(partial) && existsSync(versionFile) ? await readFile(versionFile, 'utf8') : '';
  let done = version ? (await stat(partial)).size : 0;

  const response = await fetch(url, {
    headers: {
      'User-Agent': USER_AGENT,
      // Offsets count the bytes as sent, so a compressed reply could not be continued.
      ...(done > 0 ? { Range: `bytes=${done}-`, 'If-Range': version } : { 'Accept-Encoding': 'identity' }),
    },
  });
  const continues =
    response.status === 206 &&
    response.headers.get('content-range')?.startsWith(`bytes ${done}-`) &&
    [version, ''].includes(versionOf(response));
  if (response.status === 416 || (response.status === 206 && !continues)) {
    await response.body?.cancel();
    await discard();
    throw new HostError('the host cannot continue the earlier download', true);
  }
  if (!response.ok) throw await refusal(response);
  if (!continues) {
    done = 0;
    await writePartial(partial, '');
    await writeFile(versionFile, versionOf(response));
  }

  const length = response.headers.has('content-encoding') ? null : response.headers.get('content-length');
  const total = length === null ? null : done + Number(length);
  for await (const chunk of response.body ?? []) {
    await appendFile(partial, chunk);
    progress.bytes(file, (done += chunk.length), total);
  }

  const valid = await hasItsFormat(partial);
  if (valid) await putInPlace(dataDir, file);
  await discard();
  if (!valid) throw new HostError('the reply is not a file of the expected format', false);
}
