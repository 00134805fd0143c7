import { exec, spawnSync } from 'node:child_process';
import { projectDir } from './paths';

/** Runs one of our own command lines in the project's folder, showing its output. */
export function succeeds(command: string): boolean {
  return spawnSync(command, { cwd: projectDir, shell: true, stdio: 'inherit' }).status === 0;
}

/** The same beside other commands, showing the output in one piece at the end. */
export function succeedsBeside(command: string): Promise<boolean> {
  return new Promise((resolve) => {
    exec(`${command} 2>&1`, { cwd: projectDir, maxBuffer: Infinity }, (error, output) => {
      process.stdout.write(output, () => resolve(!error));
    });
  });
}
