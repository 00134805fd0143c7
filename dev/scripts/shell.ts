import { spawnSync } from 'node:child_process';
import { projectDir } from './paths';

/** Runs one of our own command lines in the project's folder, showing its output. */
export function succeeds(command: string): boolean {
  return spawnSync(command, { cwd: projectDir, shell: true, stdio: 'inherit' }).status === 0;
}
