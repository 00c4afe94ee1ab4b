import { setTimeout } from 'node:timers/promises';
import { Presets, SingleBar } from 'cli-progress';
import type { Progress } from './requests';

const megabytes = (bytes: number) => (bytes / 1e6).toFixed(1);

/** Progress on stderr. Call `end` before printing anything else. */
export function terminalProgress(): Progress & { end(): void } {
  let bar: SingleBar | null = null;
  const end = () => {
    bar?.stop();
    bar = null;
  };
  return {
    end,
    say(line) {
      end();
      console.error(line);
    },
    bytes(file, done, total) {
      const amount =
        total === null ? `${megabytes(done)} MB` : `${megabytes(done)} of ${megabytes(total)} MB`;
      if (!bar) {
        const format = total === null ? '{file} {amount}' : '{bar} {file} {amount}';
        bar = new SingleBar({ format, noTTYOutput: true, notTTYSchedule: 10_000 }, Presets.shades_classic);
        bar.start(total ?? Infinity, done, { file, amount });
      }
      bar.update(done, { amount });
    },
    wait: (seconds) => setTimeout(seconds * 1000),
  };
}
