import type { Command } from 'commander';
import { readSettings, type Settings } from '../settings';
import { openState, type State } from '../state';

export interface CommonOptions {
  practice?: boolean;
  sample?: boolean;
}

export const settingsOf = (command: Command): Settings =>
  readSettings(process.env, command.optsWithGlobals<CommonOptions>());

/** Runs a command on the database that `--practice` and `--sample` choose, and closes it afterwards. */
export async function withState(
  command: Command,
  work: (state: State, settings: Settings) => unknown,
): Promise<void> {
  const settings = settingsOf(command);
  const state = openState(settings, command.optsWithGlobals<CommonOptions>().sample ? 'sample' : 'real');
  try {
    await work(state, settings);
  } finally {
    state.db.$client.close();
  }
}
