import { startRig } from '../../../../test/support/adsRig';

test('an owned app leads to its countries, its visible pages, a creative and an ad', async () => {
  const { ads, call, adGroup } = await startRig();
  const apps = await ads.listApps(call);
  expect(apps.map((app) => app.name)).toEqual(['Pennywell', 'Stridelog', 'Sproutly', 'Полив растений']);

  const [{ adamId }] = apps;
  const countries = await ads.listEligibleCountries(call, adamId);
  expect(countries.filter((code) => code === 'FR')).toEqual(['FR']);
  const pages = await ads.listProductPages(call, adamId);
  expect(pages.map((page) => page.name)).toEqual(['Couples', 'Students']);

  const creative = await ads.writes.createCreative(call, adamId, pages[0]);
  expect(await ads.listCreatives(call)).toEqual([{ id: creative.id, productPageId: pages[0].id }]);
  const ad = await ads.writes.createAd(call, {
    adGroupId: adGroup.id,
    creativeId: creative.id,
    name: 'Couples',
  });
  expect(await ads.listAds(call, adGroup.id)).toEqual([{ id: ad.id, creativeId: creative.id }]);
});

test('a country is offered when any device is eligible in search results', async () => {
  const { ads, call, standIn } = await startRig();
  const result = [
    ['DE', 'APPSTORE_SEARCH_RESULTS', 'IPHONE', 'ELIGIBLE'],
    ['DE', 'APPSTORE_SEARCH_RESULTS', 'IPAD', 'INELIGIBLE'],
    ['CN', 'APPSTORE_SEARCH_RESULTS', 'IPHONE', 'INELIGIBLE'],
    ['BR', 'APPSTORE_TODAY_TAB', 'IPHONE', 'ELIGIBLE'],
  ].map(([countryOrRegion, supplyPlacement, deviceClass, state]) => ({
    countryOrRegion,
    supplyPlacement,
    deviceClass,
    state,
  }));
  standIn.inject({ fault: { type: 'reply', body: { result, pagination: { totalCount: 4 } } } });
  expect(await ads.listEligibleCountries(call, 1)).toEqual(['DE']);
});
