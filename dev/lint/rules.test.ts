import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildDir, projectDir } from '../scripts/paths';

const imports = (from) => `export { thing } from '${from}';`;
const uses = (expression) => `export const thing = (input) => ${expression};`;

const paths = 'import/no-restricted-paths';
const packages = 'no-restricted-imports';
const properties = 'no-restricted-properties';
const syntax = 'no-restricted-syntax';

// A small project: each file, its code, and the one rule that it breaks, if any.
const files = [
  ['src/features/ads/domain/pure.ts', uses('input')],
  ['src/features/ads/domain/react.ts', "export { useState } from 'react';", packages],
  ['src/features/ads/domain/expo.ts', "export { randomUUID } from 'expo-crypto';", packages],
  ['src/features/ads/domain/upward.ts', imports('@/features/changes/application/send'), paths],

  ['src/features/ads/infrastructure/adapter.ts', uses('input.writes')],
  ['src/bootstrap/services.ts', imports('@/features/ads/infrastructure/adapter')],
  ['src/screens/Alias.tsx', imports('@/features/ads/infrastructure/adapter'), paths],
  ['src/features/account/application/relative.ts', imports('../../ads/infrastructure/adapter'), paths],
  ['App.tsx', imports('@/features/ads/infrastructure/adapter'), paths],

  ['src/features/changes/application/send.ts', uses('input.ads.writes.update()')],
  ['src/features/account/application/member.ts', uses('input.ads.writes.update()'), properties],
  ['src/features/account/application/picked.ts', 'export const thing = ({ writes }) => writes;', properties],

  ['src/components/Props.tsx', imports('@/features/ads/domain/pure')],
  ['src/components/Redux.tsx', "export { useSelector } from 'react-redux';", packages],
  ['src/components/Store.tsx', imports('@/features/changes/application/send'), paths],

  ['dev/fake.ts', uses('console.log(input)')],
  ['test/helper.ts', uses('input as any'), '@typescript-eslint/no-explicit-any'],
  ['src/core/beside.test.ts', imports('../../dev/fake')],
  ['src/core/dev.ts', imports('../../dev/fake'), paths],
  ['src/core/tests.ts', imports('../../test/helper'), paths],

  ['src/core/hen.ts', "import { egg } from '@/core/egg'; export const hen = () => egg;", 'import/no-cycle'],
  ['src/core/egg.ts', "import { hen } from '@/core/hen'; export const egg = () => hen;", 'import/no-cycle'],
  ['src/bootstrap/store.types.ts', "import { slice } from '@/core/slice'; export type State = typeof slice;"],
  [
    'src/core/slice.ts',
    "import type { State } from '@/bootstrap/store.types'; export const slice = (state: State) => state;",
  ],

  ['src/core/logs.ts', uses('console.log(input)'), 'no-console'],
  ['src/core/swallows.ts', uses('{ try { input(); } catch {} }'), 'no-empty'],
  ['src/theme/palette.ts', uses("'#EE701B'")],
  ['src/components/Colour.tsx', uses("'#EE701B'"), syntax],
  ['src/core/format/numbers.ts', uses('new Intl.NumberFormat()')],
  ['src/core/format/plural.ts', uses('new Intl.PluralRules()'), properties],
  ['src/core/intl.ts', uses('new Intl.NumberFormat()'), 'no-restricted-globals'],
  ['src/core/buffer.ts', uses('Buffer.from(input)'), 'no-restricted-globals'],
  ['src/core/sorted.ts', uses('input.toSorted()'), properties],
  ['src/core/array.ts', uses('Object.values(input).map(String)')],
  ['src/core/iterator.ts', uses('input.values().map(String)'), syntax],
  ['src/core/whole.ts', "export { format } from 'date-fns';", packages],
].map(([file, code, rule]) => ({ file, code, broken: rule ? [rule] : [] }));

let scratch;
let results;

beforeAll(() => {
  mkdirSync(buildDir, { recursive: true });
  scratch = mkdtempSync(path.join(buildDir, 'lint-'));
  for (const name of ['eslint.config.js', 'tsconfig.json', 'package.json', 'dev/lint']) {
    cpSync(path.join(projectDir, name), path.join(scratch, name), { recursive: true });
  }
  for (const { file, code } of files) {
    mkdirSync(path.dirname(path.join(scratch, file)), { recursive: true });
    writeFileSync(path.join(scratch, file), code);
  }
  const eslint = path.join(projectDir, 'node_modules/eslint/bin/eslint.js');
  const args = [eslint, '--format', 'json', ...files.map(({ file }) => file)];
  const { stdout, stderr } = spawnSync(process.execPath, args, { cwd: scratch, encoding: 'utf8' });
  if (!stdout) throw new Error(stderr);
  results = JSON.parse(stdout);
});

afterAll(() => rmSync(scratch, { recursive: true }));

test.each(files)('$file breaks $broken', ({ file, broken }) => {
  const { messages } = results.find(({ filePath }) => filePath === path.join(scratch, file));
  expect(messages.map(({ ruleId }) => ruleId)).toEqual(broken);
});
