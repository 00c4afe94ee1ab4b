import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

export interface Build {
  /** Files and folders that it is made from. */
  inputs: string[];
  /** Anything else that shapes it. */
  settings?: unknown;
  output: string;
  /** Fills a folder, which takes the output's place once it is whole. */
  make: (folder: string) => unknown;
}

const NOT_INPUT = /^(\..*|node_modules|dist|test|ios|android|expo-env\.d\.ts|.*\.(test\.tsx?|tsbuildinfo))$/;

function filesBelow(path: string): string[] {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_INPUT.test(name))
    .flatMap((name) => filesBelow(join(path, name)));
}

/** Makes the output afresh unless it was made from these very inputs. */
export async function buildIfStale({ inputs, settings, output, make }: Build): Promise<void> {
  const hash = createHash('sha256').update(JSON.stringify(settings ?? null));
  for (const file of inputs.flatMap(filesBelow)) hash.update(file).update(readFileSync(file));
  const fingerprint = hash.digest('hex');
  const stamp = join(output, '.built-from');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  const draft = join(dirname(output), `.${basename(output)}-draft`);
  rmSync(draft, { recursive: true, force: true });
  await make(draft);
  writeFileSync(join(draft, '.built-from'), fingerprint);
  rmSync(output, { recursive: true, force: true });
  renameSync(draft, output);
}
