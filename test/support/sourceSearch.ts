import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const sourceDir = path.join(__dirname, '../../src');

/** Every match of a global pattern in the code that ships. */
export function searchSource(pattern: RegExp) {
  return readdirSync(sourceDir, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap((file) => [...readFileSync(path.join(sourceDir, file), 'utf8').matchAll(pattern)]);
}
