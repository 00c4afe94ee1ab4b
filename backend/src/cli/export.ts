import type { Command } from 'commander';
import { withState } from './options';

export function addExportCommand(program: Command): void {
  program
    .command('export')
    .description('write every cafe to a file')
    .argument('<file>', 'its ending chooses the format: .jsonl, .csv or .geojson')
    .action((file: string, _options: unknown, command: Command) =>
      withState(command, async ({ db }) => {
        const { exportCatalogue } = await import('../catalogue/export/export-catalogue');
        const { count, credits } = await exportCatalogue(db, file);
        console.error(`Cafes written to ${file}: ${count.toLocaleString('en')}.`);
        if (credits.length > 0) console.error('Publish it with these credits and licences:');
        for (const { credit, licence } of credits) console.error(`  ${credit} (${licence})`);
      }),
    );
}
