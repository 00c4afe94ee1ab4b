import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import type { Command } from 'commander';
import { Catalogue } from '../search/catalogue';
import { settingsOf, type CommonOptions } from './options';
import { prepareCatalogue } from './prepare-catalogue';

const EVERY_INTERFACE = '0.0.0.0';

const lanHosts = () =>
  Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);

function announce(host: string, port: number, cafes: number): void {
  const local = host === EVERY_INTERFACE ? '127.0.0.1' : host.includes(':') ? `[${host}]` : host;
  console.log(`Cafe Finder is at http://${local}:${port} with ${cafes.toLocaleString('en')} cafes`);
  if (host !== EVERY_INTERFACE) return;
  for (const address of lanHosts())
    console.log(`A phone on this network reaches it at http://${address}:${port}`);
}

async function serve(_options: unknown, command: Command): Promise<void> {
  const options = command.optsWithGlobals<CommonOptions & { lan?: boolean }>();
  const settings = { ...settingsOf(command), ...(options.lan && { host: EVERY_INTERFACE }) };
  const { db, kind, filesDir } = await prepareCatalogue(settings, options);
  const [{ startServer }, { createLogger }] = await Promise.all([import('../server'), import('../logger')]);
  const catalogue = new Catalogue(db, kind);
  const logger = createLogger(settings.logLevel);
  const server = await startServer({ settings, db, filesDir, catalogue, logger, now: Date.now });
  const told = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  announce(settings.host, server.port, catalogue.tree.listings.length);

  await told;
  await server.stop();
  db.$client.close();
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('serve the app and the API')
    .option('--lan', 'listen on every interface, for a phone on the same network')
    .action(serve);
}
