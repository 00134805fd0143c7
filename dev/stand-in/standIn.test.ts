import { generateKeyPairSync } from 'node:crypto';
import { bareClient, requestToken, signSecret } from './bareClient';
import { ACCOUNTS, startStandIn } from './standIn';

let standIn, api, account, campaign, keyword;

beforeEach(async () => {
  standIn = await startStandIn();
  api = await bareClient(standIn, ACCOUNTS.typical);
  account = standIn.account(ACCOUNTS.typical);
  campaign = account.campaigns.find({ name: 'Pennywell US Generic' });
  keyword = account.keywords.find({ text: 'budget planner' });
});
afterEach(() => standIn.close());

const usd = (amount) => ({ amount, currency: 'USD' });
const equals = (field, value) => ({ field, operator: 'EQUALS', value });
const refusal = async (reply) => (await reply).data.error?.code;
const result = async (reply) => (await reply).data.result;
const status = async (reply) => (await reply).status;

describe('sign-in', () => {
  test('refuses a secret with a wrong claim, key or signature form', async () => {
    const login = standIn.sampleLogin;
    const now = Date.now() / 1000;
    const secrets = [
      signSecret(login, { iss: login.clientId }),
      signSecret(login, { aud: 'elsewhere' }),
      signSecret(login, { iat: now + 240 }),
      signSecret(login, { exp: now - 1 }),
      signSecret(login, { exp: now + 181 * 86_400 }),
      signSecret(login, {}, 'der'),
      signSecret({ ...login, privateKeyPem: standIn.addLogin().privateKeyPem }),
      'not.a.jwt',
    ];
    for (const secret of secrets) {
      expect((await requestToken(standIn, login, secret)).data).toEqual({ error: 'invalid_client' });
    }
  });

  test('a login made from a public key reaches only its accounts, until it is revoked', async () => {
    const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const publicKeyPem = publicKey.export({ type: 'spki', format: 'pem' });
    const login = {
      ...standIn.addLogin({ publicKeyPem, accountIds: [ACCOUNTS.euro] }),
      privateKeyPem: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    };
    const limited = await bareClient(standIn, ACCOUNTS.typical, login);
    expect(await result(limited.get('/acls'))).toMatchObject({
      acls: [{ adAccount: { id: ACCOUNTS.euro } }],
    });
    expect(await status(limited.post('/campaigns/query', {}))).toBe(403);

    standIn.revokeLogin(login.clientId);
    expect(await status(limited.get('/acls'))).toBe(401);
    expect(await status(requestToken(standIn, login))).toBe(400);
  });

  test('a token lasts an hour', async () => {
    standIn.setClock(Date.now() + 3_601_000);
    expect(await status(api.get('/acls'))).toBe(401);
  });

  test('the sample login survives a restart, and is served beside the site', async () => {
    const restarted = await startStandIn({ site: 'public' });
    const [login, page] = await Promise.all(
      ['/dev/sample-login', '/any/screen'].map((path) => api.get(restarted.url + path)),
    );
    await restarted.close();
    expect(login.data).toEqual(standIn.sampleLogin);
    expect(page.data).toContain('<html');
  });
});

describe('strictness', () => {
  test('demands the context header, an Advanced account and, to write, a role that may', async () => {
    expect(await status(api.post('/campaigns/query', {}, { headers: { 'X-AP-Context': null } }))).toBe(403);
    expect(await status((await bareClient(standIn, ACCOUNTS.basic)).post('/campaigns/query', {}))).toBe(403);
    const viewer = await bareClient(standIn, ACCOUNTS.readOnly);
    const [{ id }] = await result(viewer.post('/campaigns/query', {}));
    expect(await status(viewer.put(`/campaigns/${id}`, { status: 'PAUSED' }))).toBe(403);
  });

  test('refuses the queries that Apple refuses', async () => {
    const timeRange = { start: account.date(6), end: account.date() };
    const inCampaign = equals('campaignId', String(campaign.id));
    const searchTab = equals(
      'campaignId',
      String(account.campaigns.find({ name: 'Stridelog Search Tab' }).id),
    );
    const cases = [
      ['/campaigns', { selector: {} }, 'INVALID_FIELD'],
      ['/campaigns', { pagination: { pageSize: 1001 } }, 'VALIDATION_ERROR'],
      ['/keywords', {}, 'REQUIRED_VALUE_FIELD'],
      ['/negative-keywords', { filters: [equals('campaignId', campaign.id)] }, 'REQUIRED_VALUE_FIELD'],
      ['/reports/apps/campaigns', { timeRange, filters: [inCampaign] }, 'INVALID_FIELD_ATTRIBUTE'],
      ['/reports/apps/campaigns', { timeRange, pagination: { fetchTotalCount: true } }, 'INVALID_FIELD'],
      [
        '/reports/apps/keywords',
        { timeRange, filters: [inCampaign, equals('adGroupId', '1')] },
        'INVALID_FIELD_ATTRIBUTE',
      ],
      ['/reports/apps/keywords', { timeRange, filters: [searchTab] }, 'INVALID_VALUE_FIELD'],
    ];
    const codes = await Promise.all(cases.map(([path, body]) => refusal(api.post(`${path}/query`, body))));
    expect(codes).toEqual(cases.map(([, , code]) => code));
    expect(await status(api.post('/ad-groups/query', {}))).toBe(503);
  });

  test.each([
    { status: 'ACTIVE' },
    { bid: null },
    { bid: usd('1.234') },
    { bid: usd('0') },
    { bid: usd('60.01') },
    { bid: { amount: '1', currency: 'EUR' } },
  ])('refuses the keyword update %j', async (body) => {
    expect(await status(api.put(`/keywords/${keyword.id}`, body))).toBe(400);
    expect(account.keywords.get(keyword.id)).toBe(keyword);
  });

  test('pages by 20 with no count, and leaves `result` out of an empty page', async () => {
    expect((await api.post('/adgroups/query', {})).data.pagination).toEqual({ offset: 0, pageSize: 20 });
    const { data } = await api.post('/adgroups/query', { pagination: { offset: 24, fetchTotalCount: true } });
    expect(data).toEqual({ pagination: { offset: 24, pageSize: 0, totalCount: 24 } });
  });
});

describe('writes', () => {
  test('drop trailing zeros, and move modificationTime on under a still clock', async () => {
    const now = Date.now();
    standIn.setClock(() => now);
    const first = await result(api.put(`/keywords/${keyword.id}`, { bid: usd('4.00') }));
    const second = await result(api.put(`/keywords/${keyword.id}`, { status: 'PAUSED' }));
    expect(second).toMatchObject({ bid: usd('4'), status: 'PAUSED' });
    expect(second.modificationTime > first.modificationTime).toBe(true);
  });

  test('a bid under Maximize Conversions gets a 200 and is dropped', async () => {
    account.campaigns.edit(campaign.id, { strategy: 'MAX_CONVERSIONS', targetCpa: '2.00' });
    expect(await result(api.put(`/keywords/${keyword.id}`, { bid: usd('2.00') }))).toMatchObject({
      bid: usd('1.2'),
    });
    expect(standIn.requests.at(-1)).toMatchObject({ isWrite: true, status: 200, applied: false });
  });

  test('one bad bulk item rejects them all, unless partial success is allowed', async () => {
    const items = [keyword.id, 1].map((id, correlationId) => ({
      correlationId,
      data: { id, status: 'PAUSED' },
    }));
    expect(await refusal(api.post('/keywords/bulk-update', { items }))).toBe('ENTITY_NOT_FOUND');
    expect(account.keywords.get(keyword.id).status).toBe('ENABLED');
    const results = await result(api.post('/keywords/bulk-update', { items, allowPartialSuccess: true }));
    expect(results).toMatchObject([{ success: true, result: { status: 'PAUSED' } }, { success: false }]);
  });

  test('pausing a campaign holds its keywords, and deleting it deletes them', async () => {
    await api.put(`/campaigns/${campaign.id}`, { status: 'PAUSED' });
    expect(await result(api.get(`/keywords/${keyword.id}`))).toMatchObject({
      displayStatus: 'CAMPAIGN_ON_HOLD',
    });
    await api.delete(`/campaigns/${campaign.id}`);
    expect(await result(api.get(`/keywords/${keyword.id}`))).toMatchObject({ deleted: true });
    expect(await status(api.put(`/keywords/${keyword.id}`, { status: 'PAUSED' }))).toBe(404);
  });

  test('a negative has one parent, is listed by level, and is gone once deleted', async () => {
    const body = { campaignId: campaign.id, text: 'excel', matchType: 'EXACT', status: 'ENABLED' };
    expect(await status(api.post('/negative-keywords', { ...body, adGroupId: keyword.adGroupId }))).toBe(400);
    const { id } = await result(api.post('/negative-keywords', body));
    const filters = [equals('campaignId', campaign.id), { field: 'adGroupId', operator: 'IS_NULL' }];
    const listed = await result(api.post('/negative-keywords/query', { filters }));
    expect(listed.map(({ text }) => text)).toEqual(['free', 'jobs', 'excel']);
    await api.delete(`/negative-keywords/${id}`);
    expect(await status(api.get(`/negative-keywords/${id}`))).toBe(404);
  });

  test('a campaign is built call by call, and serves once it is complete', async () => {
    const [{ adamId }] = await result(api.get('/search/apps?returnOwnedApps=true'));
    const ofApp = equals('adamId', adamId);
    const [france] = await result(
      api.post('/eligibilities/apps/query', { filters: [ofApp, equals('countryOrRegion', 'FR')] }),
    );
    expect(france.state).toBe('ELIGIBLE');

    const body = {
      adAccountId: account.id,
      name: 'Spring',
      promotedObjectType: 'APPSTORE_APP',
      promotedObjectId: String(adamId),
      billingEvent: 'TAPS',
      status: 'PAUSED',
      dailyBudget: { value: usd('20.00') },
      targeting: {
        supplyPlacement: { include: ['APPSTORE_SEARCH_RESULTS'] },
        countryOrRegion: { include: ['FR'] },
      },
      bidStrategy: { bidStrategyType: 'MAX_CONVERSIONS', bidStrategyGoal: 'INSTALL', bid: usd('3.50') },
      regulationResponses: [{ regulationType: 'CAMPAIGN_SAPIN_LAW', responseValue: 'NOT_FRENCH_BUSINESS' }],
    };
    const manualWithTarget = {
      ...body,
      bidStrategy: { bidStrategyType: 'MANUAL_CPT', bidStrategyGoal: 'TAP', bid: usd('1') },
    };
    expect(await refusal(api.post('/campaigns', manualWithTarget))).toBe('CAMPAIGN_TARGET_CPA_MUST_BE_NULL');
    const { id: campaignId } = await result(api.post('/campaigns', body));
    expect(await refusal(api.post('/campaigns', body))).toBe('DUPLICATE_NAME');

    const group = {
      campaignId,
      name: 'Main',
      pricingModel: 'CPT',
      status: 'ENABLED',
      automatedKeywordsOptIn: true,
    };
    const automated = await result(
      api.post('/adgroups', { ...group, name: 'Automated', automatedKeywordsRequired: true }),
    );
    expect(await status(api.put(`/adgroups/${automated.id}`, { status: 'PAUSED' }))).toBe(400);
    expect(await refusal(api.post('/adgroups', group))).toBe('REQUIRED_VALUE_FIELD');
    const main = await result(
      api.post('/adgroups', { ...group, startTime: `${account.date(-2)}T00:00:00.000` }),
    );

    const items = [main.id, automated.id].map((adGroupId, correlationId) => ({
      correlationId,
      data: { adGroupId, text: '植'.repeat(80), matchType: 'EXACT', status: 'ENABLED' },
    }));
    const added = await result(api.post('/keywords/bulk-create', { items, allowPartialSuccess: true }));
    expect(added).toMatchObject([{ result: { text: '植'.repeat(80) } }, { success: false }]);

    const [page] = await result(api.post('/product-pages/query', { filters: [ofApp] }));
    const destination = {
      destinationType: 'APP_STORE_PRODUCT_PAGE',
      parameters: { adamId: String(adamId), productPageId: page.id },
    };
    const creative = await result(
      api.post('/creatives', { name: page.name, creativeType: 'CUSTOM_PRODUCT_PAGE', destination }),
    );
    const ad = { adGroupId: main.id, creativeId: creative.id, name: page.name, status: 'ENABLED' };
    expect([await status(api.post('/ads', ad)), await status(api.post('/ads', ad))]).toEqual([200, 400]);

    const started = await result(api.put(`/campaigns/${campaignId}`, { status: 'ENABLED' }));
    expect(started).toMatchObject({ systemStatus: 'RUNNING', bidStrategy: { bid: usd('3.5') } });
  });
});
