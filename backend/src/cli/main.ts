import { Command } from 'commander';
import dotenv from 'dotenv';
import { version } from '../../../package.json';
import { OperatorError } from '../errors';
import { addDataCommand } from './data';
import { addExportCommand } from './export';
import { addImportCommand } from './import';
import { addServeCommand } from './serve';

dotenv.config({ quiet: true });

const program = new Command('cafe-finder')
  .description("Cafe Finder's server and its operator's tool")
  .version(version)
  .option('--practice', 'use the state folder of `npm start`')
  .option('--sample', 'use the fictional sample catalogue')
  .configureHelp({ showGlobalOptions: true });

for (const add of [
  addServeCommand,
  addImportCommand,
  addExportCommand,
  addDataCommand,
]) {
  add(program);
}

try {
  await program.parseAsync();
} catch (error) {
  // A system error, such as a missing file or a full disk, names its cause as well.
  const explained = error instanceof OperatorError || (error instanceof Error && 'code' in error);
  console.error(explained ? error.message : error);
  process.exit(1);
}
