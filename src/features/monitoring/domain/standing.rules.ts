import type { Failure } from '@/core/api/failure';
import { campaignRef } from '@/features/ads/domain/object.rules';

import type { Part, Stamp } from './holdings.types';
import { keywordReportPart, stampOf } from './parts.rules';
import { shownParts, type ScreenPart } from './plan.rules';
import { summedCampaign, type Reading } from './reading.rules';
import { isSwept, sweepOf, wavesOf } from './sweep.rules';

/** What has become of the latest try to get a part, from Apple or from storage. */
export interface Attempt {
  underWay: boolean;
  failure?: Failure;
}

/** How far an account-wide load has come. */
interface Coverage {
  loaded: number;
  total: number;
  /** The names of the campaigns whose reports failed. */
  failed: string[];
}

/** How far a screen can be trusted. */
export interface Standing {
  /** When its oldest part was read. */
  age: number | null;
  loading: boolean;
  failure: Failure | undefined;
  /** Some part is not held at all for the dates shown. */
  lacking: boolean;
  /** A list is not held, so rows could only come from a report. */
  unlisted: boolean;
  /** Why some rows are absent: we kept only the first, or Apple did not give them all. */
  shortfall: 'cut' | 'incomplete' | null;
  /** Objects that belong in the list may be missing from it. */
  partial: boolean;
  /** A chart that has a read of its own is on its way. */
  charting: boolean;
  chartFailure: Failure | undefined;
  coverage: Coverage;
}

function shortfallOf(stamps: readonly Stamp[]): Standing['shortfall'] {
  const short = stamps.find((stamp) => !stamp.complete);
  if (!short) return null;
  return short.cut ? 'cut' : 'incomplete';
}

export function standingOf(
  reading: Reading,
  attemptOf: (part: Part) => Attempt,
  reachable: boolean,
): Standing {
  const { holdings, scope, period, day } = reading;
  const inspect = (part: ScreenPart): Attempt & { part: ScreenPart; stamp?: Stamp } => {
    const stamp =
      stampOf(holdings, part, day) ?? (part.kind === 'report' ? summedCampaign(reading) : undefined);
    const { underWay, failure } = attemptOf(part);
    // What is missing and has not failed is about to be asked for.
    const due = reachable && !failure && (!stamp || stamp.cut === true);
    return { part, stamp, failure, underWay: underWay || due };
  };

  const shown = shownParts(holdings, scope, period).map(inspect);
  // A chart that fails costs only the chart.
  const chart = shown.find(({ part }) => part.kind === 'chart');
  const needed = shown.filter((each) => each !== chart);
  const lists = needed.filter(({ part }) => part.kind === 'list');
  const failure = needed.find((each) => each.failure)?.failure;

  const sweep = isSwept(scope) ? sweepOf(holdings, scope, period, day) : null;
  const swept =
    sweep?.campaignIds.map((id) => ({ id, ...inspect(keywordReportPart(id, sweep.period)) })) ?? [];
  const owners = sweep ? wavesOf(sweep).map(attemptOf) : [];
  const stamps = [...needed, ...swept].flatMap(({ stamp }) => stamp ?? []);
  const ages = [...stamps, chart?.stamp].flatMap((stamp) => stamp?.fetchedAt ?? []);

  return {
    age: ages.length > 0 ? Math.min(...ages) : null,
    loading: [...needed, ...(failure ? [] : [...swept, ...owners])].some((each) => each.underWay),
    failure: failure ?? [...swept, ...owners].find((each) => each.failure)?.failure,
    lacking: [...needed, ...swept].some(({ stamp }) => !stamp),
    unlisted: lists.some(({ stamp }) => !stamp),
    partial:
      [...lists, ...swept].some(({ stamp }) => !stamp?.complete) ||
      owners.some((each) => each.underWay || each.failure),
    shortfall: shortfallOf(stamps),
    charting: !failure && chart?.underWay === true,
    chartFailure: chart?.failure,
    coverage: {
      loaded: swept.filter(({ stamp }) => stamp).length,
      total: swept.length,
      failed: swept.flatMap(
        (each) => (each.failure && holdings.objects.find(campaignRef(each.id))?.name) || [],
      ),
    },
  };
}
