// What can be checked of our Swift and Kotlin with no compiler: linking, syntax and agreement on names.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { projectDir } from '../../dev/scripts/paths';

const modulesDir = path.join(projectDir, 'modules');
const LANGUAGES = { '.swift': 'swift', '.kt': 'kotlin' };

const read = (file) => readFileSync(path.join(modulesDir, file), 'utf8');
const found = (text, pattern) => [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();
const runNode = (args, input?) =>
  JSON.parse(execFileSync(process.execPath, args, { cwd: projectDir, input, encoding: 'utf8' }));
const syntaxFaults = (language, code) =>
  runNode(['--liftoff-only', path.join(__dirname, 'syntaxFaults.js'), language], code);

function linked(platform, name) {
  const { modules } = runNode([
    require.resolve('expo/bin/autolinking'),
    'resolve',
    '--platform',
    platform,
    '--json',
  ]);
  return modules.find(({ packageName }) => packageName === name);
}

describe('autolinking', () => {
  test('finds the billing pod, and the Swift class that it names', () => {
    const { pods, modules } = linked('apple', 'store-billing');
    const [{ class: name }] = modules;
    expect(read(`store-billing/ios/${pods[0].podName}.podspec`)).toMatch(/s\.name +?= 'StoreBilling'/);
    expect(read(`store-billing/ios/${name}.swift`)).toContain(`public class ${name}: Module`);
  });

  test('finds the billing project, and the Kotlin class that it names', () => {
    const parts = linked('android', 'store-billing').projects[0].modules[0].classifier.split('.');
    const source = read(`store-billing/android/src/main/java/${parts.join('/')}.kt`);
    expect(source).toContain(`package ${parts.slice(0, -1).join('.')}\n`);
    expect(source).toContain(`class ${parts.at(-1)} : Module()`);
  });

  test("finds the subscriber that turns off iOS's URL cache", () => {
    const [name] = linked('apple', 'no-url-cache').appDelegateSubscribers;
    expect(read(`no-url-cache/ios/${name}.swift`)).toContain(
      `public class ${name}: ExpoAppDelegateSubscriber`,
    );
  });
});

describe('syntax', () => {
  const sources = readdirSync(modulesDir, { recursive: true, encoding: 'utf8' }).filter(
    (file) => path.extname(file) in LANGUAGES,
  );

  test.each(sources)('%s parses, and would not with a bracket missing', (file) => {
    const language = LANGUAGES[path.extname(file)];
    expect(syntaxFaults(language, read(file))).toEqual([]);
    expect(syntaxFaults(language, read(file).replace(/}\s*$/, ''))).not.toEqual([]);
  });
});

const kotlin = 'android/src/main/java/com/adtiller/storebilling';

describe.each([
  ['Swift', 'ios/StoreBillingModule.swift', 'ios/AppStoreClient.swift'],
  ['Kotlin', `${kotlin}/StoreBillingModule.kt`, `${kotlin}/PlayStoreClient.kt`],
])('%s and TypeScript', (_language, moduleFile, clientFile) => {
  const types = read('store-billing/storeBilling.types.ts');
  const definition = read(`store-billing/${moduleFile}`);

  test("agree on the module's name", () => {
    const [name] = found(definition, /\bName\("(\w+)"\)/g);
    expect(read('store-billing/storeBillingModule.ts')).toContain(`('${name}')`);
  });

  test('agree on the functions, and on which take a product id', () => {
    expect(found(types, /(\w+)\(.*\): Promise/g)).toHaveLength(4);
    expect(found(definition, /AsyncFunction\("(\w+)"\)/g)).toEqual(found(types, /(\w+)\(.*\): Promise/g));
    expect(found(definition, /AsyncFunction\("(\w+)"\).*productId: String/g)).toEqual(
      found(types, /(\w+)\(productId: string\)/g),
    );
  });

  test('agree on the event', () => {
    const events = found(types, /event: '(\w+)'/g);
    expect(events).toHaveLength(1);
    expect(found(definition, /\bEvents\("(\w+)"\)/g)).toEqual(events);
    expect(found(definition, /sendEvent\("(\w+)"\)/g)).toEqual(events);
  });

  test('agree on the statuses', () => {
    const statuses = found(read(`store-billing/${clientFile}`), /"([^"]*)"/g);
    expect(statuses).toContain('owned');
    expect(found(types, /'([a-z-]+)'/g)).toEqual(expect.arrayContaining(statuses));
  });
});
