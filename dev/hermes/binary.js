const { spawnSync } = require('node:child_process');
const path = require('node:path');

const folder = { darwin: 'osx-bin', win32: 'win64-bin' }[process.platform] ?? 'linux64-bin';
const hermesBinary = path.join(require.resolve('hermes-engine-cli/package.json'), '..', folder, 'hermes');
const hermesRuns = spawnSync(hermesBinary, ['--version']).status === 0;

const hermesWarning = `
${'!'.repeat(100)}
NOT CHECKED: Hermes is built for x86-64, and does not run on this computer (${process.platform} ${process.arch}).
Nothing ran on the Hermes VM, and no bytecode was compiled or measured. Use x86-64 before a release.
${'!'.repeat(100)}
`;

module.exports = { hermesBinary, hermesRuns, hermesWarning };
