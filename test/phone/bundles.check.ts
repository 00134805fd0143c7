import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { hermesRuns } from '../../dev/hermes/binary';
import { exportPreview, runExpo } from '../../dev/scripts/expo';
import { buildDir, previewDir } from '../../dev/scripts/paths';

// The fakes' storage keys start with this. It is ASCII, because Hermes stores any other text as UTF-16.
const DEV_MARKER = 'adtiller.dev.';

const releaseDir = path.join(buildDir, 'release');

function readBundle(exportDir, platform) {
  const folder = path.join(exportDir, '_expo/static/js', platform);
  const filesLike = (pattern) =>
    readdirSync(folder)
      .filter((name) => pattern.test(name))
      .map((name) => readFileSync(path.join(folder, name)));
  const code = Buffer.concat(filesLike(/\.(js|hbc)$/));
  const sources = filesLike(/\.map$/).flatMap((map) => JSON.parse(map).sources);
  return {
    bytes: code.length,
    sources,
    hasDevMarker: code.includes(DEV_MARKER),
    devSources: sources.filter((source) => /^\/(dev|test)\/|\.test\.tsx?$/.test(source)),
  };
}

// The preview goes first, so that anything it leaves in Metro's cache has the chance to leak.
beforeAll(() => {
  exportPreview();
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  const bytecode = hermesRuns ? [] : ['--no-bytecode'];
  runExpo(['export', ...platforms, ...bytecode, '--source-maps', '--output-dir', releaseDir]);
});

test.each(['ios', 'android'])('the %s bundle has the release wiring, and nothing from dev/', (platform) => {
  const { sources, hasDevMarker, devSources } = readBundle(releaseDir, platform);
  expect(sources).toContain('/src/bootstrap/services.ts');
  expect(devSources).toEqual([]);
  expect(hasDevMarker).toBe(false);
});

test("the same check finds dev/ in the preview's bundle", () => {
  const { hasDevMarker, devSources } = readBundle(previewDir, 'web');
  expect(devSources).toContain('/dev/app/services.ts');
  expect(hasDevMarker).toBe(true);
});

if (hermesRuns) {
  test('the iOS bytecode is under 5 MB', () => {
    expect(readBundle(releaseDir, 'ios').bytes).toBeLessThan(5_000_000);
  });
}
