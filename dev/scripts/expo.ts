import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { previewDir, projectDir } from './paths';

/** Runs Expo's CLI with no network and no telemetry. Its output is shown only when it fails. */
export function runExpo(args: string[], { standIns = false, cwd = projectDir } = {}): void {
  const cli = ['--require', path.join(__dirname, 'noLan.js'), require.resolve('expo/bin/cli')];
  const { status, stdout, stderr } = spawnSync(process.execPath, [...cli, ...args], {
    cwd,
    encoding: 'utf8',
    maxBuffer: Infinity,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      APP_VARIANT: 'production',
      APP_STANDINS: standIns ? '1' : '0',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
  });
  if (status !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${stdout}${stderr}`);
}

export function exportPreview(): void {
  runExpo(['export', '--platform', 'web', '--source-maps', '--output-dir', previewDir], { standIns: true });
}
