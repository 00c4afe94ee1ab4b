import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import type { Context } from './context';
import { OperatorError } from './errors';
import type { Logger } from './logger';
import type { Chore } from './routes/route';

const DRAIN_MS = 5000;

/** Runs a chore now and after each pause. The returned function stops it and waits for a run under way. */
function repeat({ name, everyMs, run }: Chore, logger: Logger): () => Promise<void> {
  let running: Promise<unknown> | undefined;
  const tick = () => {
    running ??= Promise.resolve()
      .then(run)
      .catch((error: NodeJS.ErrnoException) =>
        logger.error('Chore failed', { name, error: error.name, code: error.code }),
      )
      .finally(() => (running = undefined));
  };
  const timer = setInterval(tick, everyMs);
  tick();
  return async () => {
    clearInterval(timer);
    await running;
  };
}

export async function startServer(context: Context): Promise<{ port: number; stop: () => Promise<void> }> {
  const { host, port } = context.settings;
  const { app, chores } = createApp(context);
  const server = app.listen(port, host);
  server.requestTimeout = 60_000;
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot listen on ${host}:${port} (${error.code}). Set PORT or HOST to another.`);
  });
  const stopChores = chores.map((chore) => repeat(chore, context.logger));

  return {
    port: (server.address() as AddressInfo).port,
    /** Lets requests under way finish, for a few seconds. */
    async stop() {
      const cutOff = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
      await Promise.all([once(server.close(), 'close'), ...stopChores.map((stop) => stop())]);
      clearTimeout(cutOff);
      clearInterval(closeIdle);
    },
  };
}
