import Constants from 'expo-constants';
import * as v from 'valibot';

export interface Config {
  version: string;
  /** Where a signed client secret is exchanged for an access token. */
  tokenUrl: string;
  /** The Platform API's root, with no closing slash. */
  apiUrl: string;
}

const manifestSchema = v.object({
  version: v.string(),
  extra: v.object({
    variant: v.picklist(['development', 'preview', 'production']),
    tokenUrl: v.string(),
    apiUrl: v.string(),
  }),
});

/** Reads what app.config.ts wrote into the build. */
export function readConfig(manifest: unknown): Config {
  const { version, extra } = v.parse(manifestSchema, manifest);
  const { variant, tokenUrl, apiUrl } = extra;
  const insecure = [tokenUrl, apiUrl].find((url) => !url.startsWith('https://'));
  if (insecure !== undefined && variant !== 'development') {
    throw new Error(`A ${variant} build needs HTTPS, but was given "${insecure}".`);
  }
  return { version, tokenUrl, apiUrl };
}

export const config: Config = readConfig(Constants.expoConfig);
