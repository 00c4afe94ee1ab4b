import { version } from '../../../../package.json';

export const USER_AGENT = `cafe-finder/${version} (catalogue refresh by its operator)`;

const ATTEMPTS = 4;
// Overpass asks for at least 30 s after a 429.
const FIRST_WAIT_S = 30;
const LONGEST_WAIT_S = 900;

/** How a fetch tells the operator what it is doing, and how it waits. */
export interface Progress {
  say(line: string): void;
  /** `total` is null when the host does not give it. */
  bytes(file: string, done: number, total: number | null): void;
  wait(seconds: number): Promise<void>;
}

/** A failure on the host's side or on the way to it. */
export class HostError extends Error {
  constructor(
    message: string,
    readonly mayPass: boolean,
    readonly retryAfterS = 0,
  ) {
    super(message);
  }
}

function retryAfterS(header: string | null): number {
  if (!header) return 0;
  return (/^\d+$/.test(header) ? Number(header) : Math.ceil((Date.parse(header) - Date.now()) / 1000)) || 0;
}

export async function refusal(response: Response): Promise<HostError> {
  await response.body?.cancel();
  const { status, statusText, headers } = response;
  const mayPass = status === 408 || status === 429 || status >= 500;
  return new HostError(
    `HTTP ${status} ${statusText}`.trim(),
    mayPass,
    retryAfterS(headers.get('retry-after')),
  );
}

/** `fetch` reports a lost or stalled connection as a TypeError with a cause. A full disk is no such error. */
function asHostError(error: unknown): HostError {
  if (error instanceof HostError) return error;
  if (error instanceof TypeError && error.cause instanceof Error)
    return new HostError(`the connection failed (${error.cause.message || error.message})`, true);
  throw error;
}

/** Repeats an attempt while its failure may pass, waiting twice as long each time. Throws the last HostError. */
export async function withRetries(
  file: string,
  progress: Progress,
  attempt: () => Promise<void>,
): Promise<void> {
  for (let count = 1; ; count++) {
    try {
      return await attempt();
    } catch (caught) {
      const error = asHostError(caught);
      const seconds = Math.max(error.retryAfterS, FIRST_WAIT_S * 2 ** (count - 1));
      if (!error.mayPass || count === ATTEMPTS || seconds > LONGEST_WAIT_S) throw error;
      progress.say(`${file}: ${error.message}. Trying again in ${seconds} s.`);
      await progress.wait(seconds);
    }
  }
}
