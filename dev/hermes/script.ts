import { randomBytes } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { buildDir, projectDir } from '../scripts/paths';
import { hermesRuns, hermesWarning } from './binary';

/** The VM exits with 0 when a promise is rejected or never settles, so only this closing line counts. */
export const CLOSING = 'HERMES RESULT ';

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

/** Writes the script that calls a program's `run(input)`, and returns its path. */
export function writeScript(program: string, input: unknown): string {
  if (!hermesRuns) throw new Error(hermesWarning);

  const file = path.join(buildDir, 'hermes', `${path.parse(program).name}.js`);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(
    file,
    `var HERMES_INPUT = ${JSON.stringify(JSON.stringify(input))};\n${lower(bundle(program))}`,
  );
  return file;
}
