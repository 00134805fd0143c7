import * as v from 'valibot';

import type { RecordFormat } from '@/core/storage/records';

import { OrgsSchema, type Orgs } from '../domain/orgs.types';
import { SettingsSchema, type Settings } from '../domain/settings.types';

/** Says that what is in the keychain was put there by this install. On iOS, items outlive an uninstall. */
export const INSTALL_RECORD: RecordFormat<true> = {
  owner: 'device',
  name: 'install',
  version: 1,
  schema: v.literal(true),
};

export const SETTINGS_RECORD: RecordFormat<Settings> = {
  owner: 'device',
  name: 'settings',
  version: 1,
  schema: SettingsSchema,
};

export const ORGS_RECORD: RecordFormat<Orgs> = {
  owner: 'account',
  name: 'orgs',
  version: 1,
  schema: OrgsSchema,
};
