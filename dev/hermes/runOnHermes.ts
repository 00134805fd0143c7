import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { buildDir, projectDir } from '../scripts/paths';
import { hermesBinary, hermesRuns, hermesWarning } from './binary';

const CLOSING = 'HERMES RESULT ';

const nativeModules = {
  'expo-crypto': './dev/hermes/expoCrypto.js',
  'expo-secure-store': './test/jest/fakes/secureStore.ts',
  '@react-native-async-storage/async-storage': './test/jest/fakes/asyncStorage.ts',
};

function bundle(program: string): string {
  const contents = `
    import './prelude';
    import { run } from ${JSON.stringify(program)};
    Promise.resolve(JSON.parse(HERMES_INPUT))
      .then(run)
      .then((result) => print('${CLOSING}' + JSON.stringify({ result })))
      .catch((error) => print(error?.stack ?? JSON.stringify(error)))
      .then(() => setImmediate(quit));`;
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: __dirname },
    absWorkingDir: projectDir,
    tsconfig: 'tsconfig.json',
    alias: nativeModules,
    bundle: true,
    write: false,
    format: 'iife',
    platform: 'neutral',
    target: 'es2020',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'module', 'main'],
    supported: { 'async-await': false, 'async-generator': false, 'for-await': false },
    define: {
      __DEV__: 'false',
      global: 'globalThis',
      'process.env.NODE_ENV': '"production"',
      'process.env.HERMES_ENTROPY': JSON.stringify(randomBytes(16_384).toString('base64')),
    },
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** The VM cannot parse classes, and gives every turn of a `for (let …)` loop the same variable. */
function lower(code: string): string {
  const options = {
    unstable_transformProfile: 'default',
    enableBabelRuntime: false,
    disableImportExportTransform: true,
  };
  const presets = [['module:@react-native/babel-preset', options]];
  return (
    transformSync(code, { filename: 'bundle.js', configFile: false, compact: false, presets })?.code ?? ''
  );
}

/**
 * Calls the `run(input)` that a program exports on the Hermes VM, and returns what it resolves with.
 * Both travel as JSON. The VM has no network and no Intl.
 */
export function runOnHermes(program: string, input: unknown = null): unknown {
  if (!hermesRuns) throw new Error(hermesWarning);

  const file = path.join(buildDir, 'hermes', `${path.parse(program).name}.js`);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(
    file,
    `var HERMES_INPUT = ${JSON.stringify(JSON.stringify(input))};\n${lower(bundle(program))}`,
  );

  const { stdout, stderr, error } = spawnSync(hermesBinary, ['-w', file], {
    encoding: 'utf8',
    maxBuffer: Infinity,
    timeout: 300_000,
  });
  // The VM exits with 0 when a promise is rejected or never settles, so only the closing line counts.
  const closing = stdout.split('\n').find((line) => line.startsWith(CLOSING));
  if (!closing) throw new Error(`${file} did not finish on Hermes.\n${stdout}${stderr}${error ?? ''}`);
  return JSON.parse(closing.slice(CLOSING.length)).result;
}
