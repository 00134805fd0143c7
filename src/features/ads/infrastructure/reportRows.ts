import * as v from 'valibot';

import { idleMetrics, sumMetrics, withAverages } from '../domain/metrics.rules';
import { isZeroMoney, zeroMoney } from '../domain/money.rules';
import type { Money } from '../domain/money.types';
import type { Metrics, ReportRequest, ReportRow } from '../domain/report.types';
import { flag, looseId, looseMoney, matchType, text, type Reader } from './wire';

const count = v.nullish(v.number(), 0);
const money = v.nullish(looseMoney);
/** Read only for its currency, so one that is malformed does not cost the row. */
const setting = v.fallback(v.nullish(v.object({ currency: text })), null);

const FiguresSchema = v.object({
  localSpend: money,
  impressions: count,
  taps: count,
  totalInstalls: v.nullish(v.number()),
  tapInstalls: count,
  viewInstalls: count,
  cpt: money,
  totalAvgCPI: money,
});

const RowSchema = v.object({
  metadata: v.object({
    id: v.nullish(looseId),
    adGroupId: v.nullish(looseId),
    name: v.nullish(v.string()),
    text: v.nullish(v.string()),
    deleted: flag,
    searchTermText: v.nullish(v.string()),
    searchTermSource: text,
    keyword: v.nullish(v.object({ id: v.nullish(looseId), text, matchType, bid: setting })),
    bid: setting,
    bidStrategy: v.fallback(v.nullish(v.object({ bid: setting })), null),
    dailyBudget: v.fallback(v.nullish(v.object({ value: setting, currency: text })), null),
  }),
  totalMetrics: v.nullish(FiguresSchema),
  granularMetrics: v.nullish(v.array(v.object({ ...FiguresSchema.entries, date: v.string() }))),
});

type Figures = v.InferOutput<typeof FiguresSchema>;
type WireRow = v.InferOutput<typeof RowSchema>;
type Identity = Omit<ReportRow, 'metrics' | 'series'>;

function currencyIn(figures: Figures | null | undefined): string | undefined {
  return figures?.localSpend?.currency || figures?.cpt?.currency || figures?.totalAvgCPI?.currency;
}

function ownCurrency({ metadata, totalMetrics, granularMetrics }: WireRow): string | undefined {
  const { dailyBudget, bid, bidStrategy, keyword } = metadata;
  return (
    currencyIn(totalMetrics) ||
    currencyIn(granularMetrics?.find(currencyIn)) ||
    [dailyBudget?.value, dailyBudget, bid, bidStrategy?.bid, keyword?.bid].find((each) => each?.currency)
      ?.currency
  );
}

function moneyIn(wire: Figures['cpt'], currency: string): Money | null {
  return wire?.amount ? { amount: wire.amount, currency: wire.currency || currency } : null;
}

function metricsOf(figures: Figures, currency: string): Metrics {
  return withAverages({
    spend: moneyIn(figures.localSpend, currency) ?? zeroMoney(currency),
    impressions: figures.impressions,
    taps: figures.taps,
    installs: figures.totalInstalls ?? figures.tapInstalls + figures.viewInstalls,
    tapInstalls: figures.tapInstalls,
    avgCpt: moneyIn(figures.cpt, currency),
    avgCpa: moneyIn(figures.totalAvgCPI, currency),
  });
}

function hadActivity({ impressions, taps, installs, spend }: Metrics): boolean {
  return impressions !== 0 || taps !== 0 || installs !== 0 || !isZeroMoney(spend);
}

function objectIdentity({ id, name, text: phrase, deleted, adGroupId }: WireRow['metadata']): Identity {
  const identity: Identity = { key: String(id), name: name ?? phrase ?? '' };
  if (deleted) identity.deleted = true;
  if (adGroupId) identity.adGroupId = adGroupId;
  return identity;
}

function termIdentity({
  adGroupId,
  keyword,
  searchTermSource,
  searchTermText,
}: WireRow['metadata']): Identity {
  const identity: Identity = {
    key: [adGroupId, keyword?.id, searchTermSource, searchTermText].join(':'),
    name: searchTermText || null,
  };
  if (adGroupId) identity.adGroupId = adGroupId;
  // A Search Match row may name a keyword too, so the source decides.
  if (keyword?.id && searchTermSource !== 'AUTO') {
    identity.keyword = { id: keyword.id, text: keyword.text, matchType: keyword.matchType };
  }
  return identity;
}

export function reportRow(request: ReportRequest): Reader<ReportRow> {
  const isTerm = request.scope.level === 'searchTerm';
  const identityOf = isTerm ? termIdentity : objectIdentity;

  return v.pipe(
    RowSchema,
    v.check(({ metadata }) => isTerm || typeof metadata.id === 'number'),
    v.transform((wire): ReportRow => {
      const currency = ownCurrency(wire) || request.currency;
      const series = (wire.granularMetrics ?? [])
        .map((figures) => ({ at: figures.date, metrics: metricsOf(figures, currency) }))
        .filter((point) => hadActivity(point.metrics));
      const metrics = wire.totalMetrics
        ? metricsOf(wire.totalMetrics, currency)
        : (sumMetrics(series.map((point) => point.metrics)) ?? idleMetrics(currency));
      return Object.assign(
        identityOf(wire.metadata),
        request.granularity ? { metrics, series } : { metrics },
      );
    }),
  );
}
