import * as v from 'valibot';

const identity = { orgId: v.number(), name: v.string(), roles: v.array(v.string()) };

const OrgSchema = v.object({
  ...identity,
  access: v.literal('open'),
  currency: v.string(),
  timeZone: v.string(),
  /** Billed by monthly invoice, so a new campaign needs invoice details. */
  invoiced: v.boolean(),
  /** False when nothing in the account can serve. `problems` holds Apple's codes for why. */
  active: v.boolean(),
  problems: v.array(v.string()),
});

export const ListedOrgSchema = v.variant('access', [
  OrgSchema,
  v.object({
    ...identity,
    access: v.literal('unsupported'),
    currency: v.string(),
    product: v.picklist(['basic', 'maps']),
  }),
  v.object({ ...identity, access: v.literal('unread'), reason: v.string() }),
]);

/** An organization that the app can manage. `orgId` is the id of Apple's ad account. */
export type Org = v.InferOutput<typeof OrgSchema>;

/** Any organization that the credentials reach. An `unread` one's details failed to load. */
export type ListedOrg = v.InferOutput<typeof ListedOrgSchema>;
