import { readConfig } from './config';

const apple = {
  tokenUrl: 'https://appleid.apple.com/auth/oauth2/token',
  apiUrl: 'https://api.ads.apple.com/v1',
};

function configBuiltWith(env) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...env });
  jest.resetModules();
  return readConfig(require('../../../app.config').default);
}

afterEach(() => jest.restoreAllMocks());

test("a build with no settings has Apple's addresses and the package's version", () => {
  expect(configBuiltWith({})).toEqual({ ...apple, version: require('../../../package.json').version });
});

test('a production build cannot be aimed elsewhere', () => {
  expect(configBuiltWith({ APP_PLATFORM_ORIGIN: 'https://127.0.0.1:8443' })).toMatchObject(apple);
});

test('a preview build refuses plain HTTP', () => {
  expect(() =>
    configBuiltWith({ APP_VARIANT: 'preview', APP_PLATFORM_ORIGIN: 'http://127.0.0.1:8080' }),
  ).toThrow('A preview build needs HTTPS');
});

test('a development build can use a local stand-in', () => {
  expect(
    configBuiltWith({ APP_VARIANT: 'development', APP_PLATFORM_ORIGIN: 'http://127.0.0.1:8080/' }),
  ).toMatchObject({
    tokenUrl: 'http://127.0.0.1:8080/auth/oauth2/token',
    apiUrl: 'http://127.0.0.1:8080/v1',
  });
});

test('a mistyped variant is refused by name', () => {
  expect(() => configBuiltWith({ APP_VARIANT: 'prod' })).toThrow('APP_VARIANT is "prod"');
});
