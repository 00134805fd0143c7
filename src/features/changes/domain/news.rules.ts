import { countOf } from '@/core/format/numbers';
import { upperFirst } from '@/core/text/words';

import { creationOf, reversalsOf } from './activity.rules';
import type { Batch } from './activity.types';
import { batchSummary, STANDING_LABELS, standingOfBatch } from './batchText.rules';
import { shortName } from './target.rules';

/** What the change path has to tell the user in passing. */
export interface News {
  tone: 'success' | 'warning' | 'error' | 'info';
  title: string;
  detail?: string;
  offer?: { action: 'undo' | 'retry'; batchId: string };
}

export const ALL_PAUSED = 'All paused';

const LONGEST_LEAD = 60;

/** A long name must leave room in a toast for the reason that follows it. */
function shortened(title: string): string {
  const characters = Array.from(title);
  return characters.length > LONGEST_LEAD ? `${characters.slice(0, LONGEST_LEAD).join('')}…` : title;
}

function appliedTitle(batch: Batch): string {
  const { done, title, detail } = batchSummary(batch);
  const capitalised = upperFirst(done);
  const first = batch.items[0]?.change;
  if (first?.kind === 'createCampaign') return `${capitalised} ${first.plan.campaign.name}`;
  if (!first || batch.items.length > 1) return detail;
  if ('target' in first) return `${capitalised} ${shortName({ ...first.target, ...first.to })}`;
  return 'text' in first ? `${capitalised} ‘${first.text}’` : title;
}

export function stillRunningText(count: number): string {
  return count > 0 ? `${countOf(count, 'campaign')} may still be running` : 'Pause all is not confirmed yet';
}

function setbackTitle(batch: Batch, stillRunning: number): string {
  if (batch.pauseAll && batch.unfinished) return stillRunningText(stillRunning);
  const { detail, done } = batchSummary(batch);
  const standing = standingOfBatch(batch);
  if (standing === 'partly-applied' && creationOf(batch)) return 'Not finished';
  if (batch.items.length > 1 && !creationOf(batch)) return detail;
  return standing === 'not-applied' ? `Not ${done}` : STANDING_LABELS[standing];
}

/** What a setback is about. Under "Not paused", the name says enough. */
function leadOf(batch: Batch): string {
  const only = batch.items.length === 1 && !batch.pauseAll ? batch.items[0] : undefined;
  const refusedStatus = only?.outcome === 'not-applied' && only.change.kind === 'status' && only.change;
  return refusedStatus ? shortName(refusedStatus.target) : batchSummary(batch).title;
}

/** `stillRunning` counts the campaigns that a Pause all has not certainly stopped. */
export function batchNews(batch: Batch, stillRunning: number): News {
  const { id: batchId, items } = batch;
  const summary = batchSummary(batch);
  const standing = standingOfBatch(batch);

  if (standing === 'applied') {
    const title = appliedTitle(batch);
    const offer = reversalsOf(batch).length > 0 ? ({ action: 'undo', batchId } as const) : undefined;
    return { tone: 'success', title, detail: summary.detail === title ? undefined : summary.detail, offer };
  }

  const title = setbackTitle(batch, stillRunning);
  const detail = `${shortened(leadOf(batch))}: ${items.find((item) => item.reason)?.reason ?? summary.detail}`;
  if (standing === 'not-applied' || standing === 'partly-applied') {
    // With no campaign made, the way on is the wizard's draft, which may have been corrected by then.
    const backToDraft = creationOf(batch)?.campaignId === null;
    return { tone: 'error', title, detail, offer: backToDraft ? undefined : { action: 'retry', batchId } };
  }
  return {
    tone: 'warning',
    title,
    detail: standing === 'not-confirmed' ? `${detail} Adtiller keeps checking.` : detail,
  };
}
