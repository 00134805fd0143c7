// A fixture is what one release left on a device: one `[place, key, record]` a line.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { KEYCHAIN_PREFIX } from '../../dev/app/keychainFake';

/** Of a keychain item only the shape is kept. Each text becomes the name of its field. */
const blank = (field, value) => (typeof value === 'string' ? field : value);

export function linesOf({ items, secrets }) {
  const keychain = [...secrets].filter(([key]) => key.startsWith(KEYCHAIN_PREFIX));
  return [
    ...keychain.map(([key, text]) => [
      'keychain',
      key.slice(KEYCHAIN_PREFIX.length),
      JSON.parse(text, blank),
    ]),
    ...[...items].sort().map(([key, text]) => ['storage', key, JSON.parse(text)]),
  ];
}

export function writeFixture(release, device) {
  const text = linesOf(device).map((line) => `${JSON.stringify(line)}\n`);
  writeFileSync(path.join(__dirname, `${release}.jsonl`), text.join(''), { flag: 'wx' });
}

function readFixture(file) {
  const texts = readFileSync(path.join(__dirname, file), 'utf8').trim().split('\n');
  const lines = texts.map((text) => JSON.parse(text));
  const at = (wanted) => lines.filter(([place]) => place === wanted).map(([, ...entry]) => entry);
  return {
    file,
    storage: at('storage'),
    keychain: at('keychain'),
    dataOf: (format) =>
      at('storage').flatMap(([key, { data }]) => (key.startsWith(`${format}/`) ? [data] : [])),
  };
}

/** Oldest first. */
export function readFixtures() {
  const files = readdirSync(__dirname).filter((file) => file.endsWith('.jsonl'));
  return files.sort(new Intl.Collator('en', { numeric: true }).compare).map(readFixture);
}
