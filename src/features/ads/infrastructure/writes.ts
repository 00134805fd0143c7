import * as v from 'valibot';

import type { WriteCall } from '@/core/api/call.types';
import type { Run, Send } from '@/core/api/errands';
import { Refusal } from '@/core/api/replies';
import type { Clock } from '@/core/time/clock';

import type { AdsWrites } from '../domain/ads.api';
import type { AdGroupDraft } from '../domain/draft.types';
import type { AdGroup } from '../domain/object.types';
import { budgetFiller } from './budgets';
import { sendKeywords } from './bulk';
import { ADS, CREATIVES } from './catalog';
import { RESOURCES } from './objectReplies';
import { inAccount, resultOf, type Resource } from './wire';
import * as bodies from './writeBodies';

/** Apple wants an ad group's start to be in the future when the request arrives. */
const START_MARGIN_MS = 5 * 60_000;

const DeletedReply = v.nullish(v.union([v.literal(''), v.object({})]));

function create<Made>(send: Send, { path, object }: Resource<Made>, data: object): Promise<Made> {
  return send({ method: 'POST', url: path, data }, resultOf(object));
}

function update<Changed>(
  send: Send,
  { path, object }: Resource<Changed>,
  id: number,
  data: object,
): Promise<Changed> {
  return send({ method: 'PUT', url: `${path}/${id}`, data }, resultOf(object));
}

function asksForStartTime(error: unknown): boolean {
  return error instanceof Refusal && error.failure.status === 400 && /start[\s_]?time/i.test(error.mentions);
}

async function createAdGroup(send: Send, draft: AdGroupDraft, clock: Clock): Promise<AdGroup> {
  const startingAt = (startTime: number | null): Promise<AdGroup> =>
    create(send, RESOURCES.adGroup, bodies.newAdGroup({ ...draft, startTime }));

  // Whether the automated group takes a start time is not documented, so it gets one only if Apple asks.
  if (draft.automated) {
    try {
      return await startingAt(null);
    } catch (error) {
      if (!asksForStartTime(error)) throw error;
    }
  }
  return startingAt(Math.max(draft.startTime ?? 0, clock.now() + START_MARGIN_MS));
}

export function createWrites(run: Run, clock: Clock): AdsWrites {
  const write = <Result>(
    { orgId, signal }: WriteCall,
    work: (send: Send) => Promise<Result>,
  ): Promise<Result> => run(inAccount({ orgId, signal, lane: 'write' }), work);

  return {
    updateCampaign: (call, id, patch) =>
      write(call, async (send) => {
        const campaign = await update(send, RESOURCES.campaign, id, bodies.campaignChanges(patch));
        const withBudget = await budgetFiller(send, call.orgId, [campaign]);
        return withBudget(campaign);
      }),
    updateAdGroup: (call, id, patch) =>
      write(call, (send) => update(send, RESOURCES.adGroup, id, bodies.adGroupChanges(patch))),
    updateKeywords: (call, updates) =>
      write(call, (send) => sendKeywords(send, 'update', updates.map(bodies.keywordChanges))),
    createKeywords: (call, drafts) =>
      write(call, (send) => sendKeywords(send, 'create', drafts.map(bodies.newKeyword))),
    createNegative: (call, draft) =>
      write(call, (send) => create(send, RESOURCES.negative, bodies.newNegative(draft))),
    deleteNegative: (call, id) =>
      write(call, async (send) => {
        await send({ method: 'DELETE', url: `${RESOURCES.negative.path}/${id}` }, DeletedReply);
      }),
    createCampaign: (call, draft) =>
      write(call, (send) => create(send, RESOURCES.campaign, bodies.newCampaign(call.orgId, draft))),
    createAdGroup: (call, draft) => write(call, (send) => createAdGroup(send, draft, clock)),
    createCreative: (call, adamId, page) =>
      write(call, (send) => create(send, CREATIVES, bodies.newCreative(adamId, page))),
    createAd: (call, { adGroupId, creativeId, name }) =>
      write(call, (send) => create(send, ADS, { adGroupId, creativeId, name, status: 'ENABLED' })),
  };
}
