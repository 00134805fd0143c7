import * as v from 'valibot';

import type { Run, Send } from '@/core/api/errands';
import { failureOf } from '@/core/api/failure';

import type { ListedOrg } from '../domain/org.types';
import { codes, id, inAccount, resultOf, text } from './wire';

type Identity = Pick<ListedOrg, 'orgId' | 'name' | 'roles'>;

const AclsReply = resultOf(
  v.object({
    acls: v.nullish(v.array(v.object({ adAccount: v.object({ id, name: text }), roles: codes })), []),
  }),
);

const AccountReply = resultOf(
  v.object({
    name: text,
    currency: v.string(),
    timezone: v.nullish(v.string(), 'UTC'),
    paymentModel: text,
    systemStatus: text,
    systemStatusReasons: codes,
    productFeatures: codes,
  }),
);

/** An account of a product that we do not know is offered, and Apple's replies decide. */
function unsupportedProduct(features: readonly string[]): 'basic' | 'maps' | null {
  if (features.includes('APPSTORE_APP_MANUAL')) return null;
  if (features.includes('APPSTORE_APP_AUTOMATED')) return 'basic';
  return features.includes('BUSINESS_BRAND_MANUAL') ? 'maps' : null;
}

export function readAccount(send: Send, orgId: number): Promise<v.InferOutput<typeof AccountReply>> {
  return send({ method: 'GET', url: `/ad-accounts/${orgId}` }, AccountReply);
}

export async function readOrg(run: Run, { orgId, name, roles }: Identity): Promise<ListedOrg> {
  const account = await run(inAccount({ orgId, lane: 'screen' }), (send) => readAccount(send, orgId));
  const known = { orgId, name: account.name || name, roles, currency: account.currency };
  const product = unsupportedProduct(account.productFeatures);
  if (product) return { ...known, access: 'unsupported', product };
  return {
    ...known,
    access: 'open',
    timeZone: account.timezone,
    invoiced: account.paymentModel === 'LOC',
    active: account.systemStatus !== 'INACTIVE',
    problems: account.systemStatusReasons,
  };
}

/** One account whose details fail must not hide the others. */
async function readOrgOrReason(run: Run, identity: Identity): Promise<ListedOrg> {
  try {
    return await readOrg(run, identity);
  } catch (error) {
    const { kind, message } = failureOf(error);
    if (kind === 'signed-out') throw error;
    return { ...identity, access: 'unread', reason: message };
  }
}

export async function listOrgs(run: Run): Promise<ListedOrg[]> {
  const { acls } = await run({ lane: 'screen' }, (send) => send({ method: 'GET', url: '/acls' }, AclsReply));
  return Promise.all(
    // `adAccount.orgId` is the parent company, which several ad accounts can share.
    acls.map(({ adAccount, roles }) =>
      readOrgOrReason(run, { orgId: adAccount.id, name: adAccount.name, roles }),
    ),
  );
}
