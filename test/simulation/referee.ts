import { selectLog, selectMarkingItem } from '@/features/changes/application/activity.selectors';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';

export const TABLES = { campaign: 'campaigns', adGroup: 'adGroups', keyword: 'keywords' };

const refTo = (level, row) => ({ level, id: row.id, campaignId: row.campaignId ?? row.id });

const amount = (money) => money && Number(money.amount ?? money);

/** One string for one thing that the user may agree to, built alike from a change and from a request. */
function intentOf(change) {
  const { kind, target, to } = change;
  if (target) return `${target.level} ${target.id} ${to.status ?? amount(to.bid ?? to.dailyBudget)}`;
  if (kind === 'removeNegative') return `remove ${change.id}`;
  return `${kind} ${change.adGroupId ?? change.campaignId} ${change.text}`;
}

function intentsIn({ method, path, body }) {
  const [, , resource, last] = path.split('/');
  if (method === 'DELETE') return [`remove ${last}`];
  if (resource === 'negative-keywords')
    return [`addNegative ${body.adGroupId ?? body.campaignId} ${body.text}`];
  if (last === 'bulk-create')
    return body.items.map(({ data }) => `addKeyword ${data.adGroupId} ${data.text}`);
  if (last === 'bulk-update')
    return body.items.map(({ data }) => `keyword ${data.id} ${data.status ?? amount(data.bid)}`);
  const level = resource === 'campaigns' ? 'campaign' : 'adGroup';
  return [`${level} ${last} ${body.status ?? amount(body.dailyBudget.value)}`];
}

/** Judges the app by the stand-in's own state and request log. */
export function createReferee(app, accounts) {
  const breaches: string[] = [];
  const agreed = [];
  const madeElsewhere = new WeakSet<object>();
  const confirmedAt = new Map<string, Map<object, number>>();
  const judged = new WeakSet<object>();
  const outcomes = new Map<string, string>();
  const accountOf = (orgId) => accounts.find(({ id }) => id === orgId);
  const eachRow = (account) =>
    Object.entries(TABLES).flatMap(([level, table]) =>
      account[table].list().map((row) => ({ level, row, history: account[table].history(row.id) })),
    );

  function tookEffect(batch, { change }) {
    const account = accountOf(batch.orgId);
    const { kind, target, to, text, adGroupId } = change;
    if (kind === 'removeNegative') return account.negatives.get(change.id).deleted;
    if (!target) {
      const rows = account[kind === 'addKeyword' ? 'keywords' : 'negatives'].all();
      return rows.some((row) => row.text === text && row.adGroupId === adGroupId);
    }
    const history = account[TABLES[target.level]].history(target.id);
    return history
      .slice((confirmedAt.get(batch.id).get(history) ?? 1) - 1)
      .some((row) =>
        to.status
          ? row.status === to.status
          : amount(to.bid ?? to.dailyBudget) === amount(row.bid ?? row.dailyBudget),
      );
  }

  function checkLog(state) {
    for (const batch of selectLog(state).filter((each) => !judged.has(each))) {
      judged.add(batch);
      batch.items.forEach((item, index) => {
        outcomes.set(`${batch.id} ${index}`, item.outcome);
        if (item.outcome !== 'applied' || tookEffect(batch, item)) return;
        breaches.push(`Reported as applied, and was not: ${intentOf(item.change)}`);
      });
    }
  }

  function checkPaused(state) {
    for (const account of accounts) {
      for (const { level, row, history } of eachRow(account)) {
        const shown = selectObjects(state, account.id).find(refTo(level, row));
        if (row.status !== 'ENABLED' || shown?.status !== 'PAUSED') continue;
        if (selectMarkingItem(state, account.id, shown)) continue;
        const resumed = history[history.map(({ status }) => status).lastIndexOf('PAUSED') + 1];
        if (!madeElsewhere.has(resumed))
          breaches.push(`Shown as paused, and we left it running: ${level} ${row.id}`);
      }
    }
  }

  /** Only a 401 or a 429 may be sent again, so any other use of a Confirm is its last. */
  function checkRequests() {
    app.standIn.requests.forEach((request, place) => {
      if (!request.isWrite) return;
      for (const intent of intentsIn(request).map((each) => `${request.accountId} ${each}`)) {
        const confirm = agreed.find((each) => each.intent === intent && each.place <= place && !each.used);
        if (!confirm) breaches.push(`Sent without a Confirm of its own: ${intent}`);
        else confirm.used = ![401, 429].includes(request.status);
      }
    });
  }

  return {
    breaches,
    outcomes,
    noteEditElsewhere: (row) => madeElsewhere.add(row),
    noteConfirm({ id, orgId, changes, pauseAll }) {
      const account = accountOf(orgId);
      const intents = pauseAll
        ? account.campaigns.list().map((row) => `campaign ${row.id} PAUSED`)
        : changes.map(intentOf);
      const place = app.standIn.requests.length;
      agreed.push(...intents.map((intent) => ({ intent: `${orgId} ${intent}`, place })));
      confirmedAt.set(id, new Map(eachRow(account).map(({ history }) => [history, history.length])));
    },
    checkState() {
      checkLog(app.getState());
      checkPaused(app.getState());
    },
    checkRequests,
    /** Every object as the stand-in has it, and as the app has it. */
    compare(account) {
      const objects = selectObjects(app.getState(), account.id);
      const line = (level, { id, status, bid, dailyBudget }) =>
        `${level} ${id} ${status} ${amount(bid ?? dailyBudget)}`;
      const scopes = objects
        .list({ level: 'campaign' })
        .flatMap(({ id }) => ['adGroup', 'keyword', 'negative'].map((level) => ({ level, campaignId: id })));
      return {
        theirs: Object.entries({ ...TABLES, negative: 'negatives' })
          .flatMap(([level, table]) => account[table].list().map((row) => line(level, row)))
          .sort(),
        ours: [{ level: 'campaign' }, ...scopes]
          .flatMap((scope) => objects.list(scope).map((object) => line(scope.level, object)))
          .sort(),
      };
    },
    duplicatesIn(account) {
      const places = ['keywords', 'negatives'].flatMap((table) =>
        account[table].list().map((row) => `${table} ${row.campaignId} ${row.adGroupId} ${row.text}`),
      );
      return places.filter((place, index) => places.indexOf(place) !== index);
    },
  };
}
