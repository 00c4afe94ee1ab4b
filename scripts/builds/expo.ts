import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

/** Runs the Expo CLI in the app's folder, showing its output only when it fails. */
export function expo(...args: string[]): void {
  try {
    execFileSync(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args], {
      cwd: 'frontend',
      stdio: 'pipe',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    });
  } catch (error) {
    const { stdout, stderr } = error as { stdout: Buffer; stderr: Buffer };
    throw new Error(`expo ${args.join(' ')} failed:\n${stdout}${stderr}`);
  }
}
