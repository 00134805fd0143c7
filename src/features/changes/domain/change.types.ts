import * as v from 'valibot';

import { AddKeywordSchema } from './kinds/addKeyword.kind';
import { AddNegativeSchema } from './kinds/addNegative.kind';
import { AddPageSchema } from './kinds/addPage.kind';
import { CreateAdGroupSchema } from './kinds/createAdGroup.kind';
import { CreateCampaignSchema } from './kinds/createCampaign.kind';
import { EditChangeSchema } from './kinds/edit.kind';
import { RemoveNegativeSchema } from './kinds/removeNegative.kind';
import { StatusChangeSchema } from './kinds/status.kind';

export const ChangeSchema = v.variant('kind', [
  StatusChangeSchema,
  EditChangeSchema,
  AddKeywordSchema,
  AddNegativeSchema,
  RemoveNegativeSchema,
  CreateCampaignSchema,
  CreateAdGroupSchema,
  AddPageSchema,
]);

/** Every write that the app can make. */
export type Change = v.InferOutput<typeof ChangeSchema>;

/** The changes that have a sheet of their own. The others are steps of a new campaign. */
export type ProposableChange = Exclude<Change, { kind: 'createAdGroup' | 'addPage' }>;
