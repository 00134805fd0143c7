// Plain JavaScript with no imports of ours, since it runs before anything is installed.
const { spawnSync } = require('node:child_process');

const npm = (args, stdio) => spawnSync(`npm ${args} --include=dev`, { shell: true, stdio }).status === 0;

if (!npm('ls', 'ignore')) {
  console.log('Installing packages.');
  if (!npm('ci --no-audit --no-fund --loglevel=error', 'inherit')) process.exitCode = 1;
}
