import type { Directory } from '../state/directory';
import type { Profile } from '../state/model';
import { APPS } from './apps';
import { buildCampaigns, type CampaignPlan, type GroupPlan } from './builder';
import { largeCampaigns } from './large';
import { TOPICS } from './phrases';
import { keywordGroup, typicalCampaigns, unmatchedGroup } from './typical';

export const ACCOUNTS = {
  typical: 8_204_100,
  euro: 8_204_101,
  yen: 8_317_420,
  mixed: 8_352_760,
  large: 8_409_310,
  rupiah: 8_466_050,
  invoiced: 8_521_880,
  readOnly: 8_570_240,
  empty: 8_633_590,
  basic: 8_701_130,
  maps: 8_748_670,
} as const;

type Sample = Partial<Profile> & { campaigns?: (scale: number) => CampaignPlan[] };

const AMERICAN = { currency: 'USD', timezone: 'America/New_York' };
const LONGEST_NAME =
  'Pennywell Indonesia, kampanye pencarian umum untuk pengguna baru di Jakarta, Surabaya, Bandung dan Medan, '
    .repeat(2)
    .slice(0, 199)
    .concat('.');

/** An ad group with one leading keyword, a few more, and Search Match. */
function smallGroup(name: string, text: string, topics: string[], bid: string, taps = 14): GroupPlan {
  return {
    ...keywordGroup(name, topics, bid, 11, taps / 2),
    keywords: [{ text, taps }],
    unmatched: { count: 6, taps: taps / 5 },
  };
}

function running(country: string, currency: string, dailyBudget: string, bid: string): CampaignPlan {
  const groups = [smallGroup('Running', 'run tracker', TOPICS.running, bid)];
  return {
    name: `Stridelog ${country}`,
    adamId: APPS.stridelog.adamId,
    countries: [country],
    currency,
    dailyBudget,
    groups,
  };
}

const EURO: CampaignPlan[] = [
  {
    name: 'Pennywell DE Generic',
    dailyBudget: '40.00',
    countries: ['DE', 'AT'],
    negatives: ['kostenlos'],
    groups: [
      smallGroup('Haushaltsbuch Kern', 'haushaltsbuch', TOPICS.german, '1.00'),
      smallGroup('Verträge', 'verträge kündigen', ['abo', 'rechnung'], '0.80', 4),
    ],
  },
  {
    name: 'Pennywell FR Découverte',
    dailyBudget: '20.00',
    targetCpa: '3.50',
    countries: ['FR'],
    franceAnswer: 'NOT_FRENCH_BUSINESS',
    groups: [unmatchedGroup('Automated', ['dépenses', 'épargne', 'comptes'], '1.10', 20, 12)],
  },
];

const YEN: CampaignPlan[] = [
  {
    name: 'Sproutly JP Generic',
    adamId: APPS.sproutly.adamId,
    dailyBudget: '5000',
    countries: ['JP'],
    groups: [smallGroup('Plant Care', '観葉植物', ['水やり', '多肉植物', '家庭菜園'], '150')],
  },
  running('JP', 'JPY', '3000', '100'),
];

const RUPIAH: CampaignPlan[] = [
  {
    name: LONGEST_NAME,
    dailyBudget: '18000000',
    countries: ['ID'],
    groups: [smallGroup('Keuangan', 'catatan keuangan', ['anggaran', 'tabungan'], '12000', 975)],
  },
];

const SAMPLES: Record<keyof typeof ACCOUNTS, Sample> = {
  typical: {
    name: 'Fernleaf Apps',
    orgId: ACCOUNTS.typical,
    currency: 'USD',
    timezone: 'America/Los_Angeles',
    campaigns: typicalCampaigns,
  },
  euro: { name: 'Fernleaf Europe', orgId: ACCOUNTS.typical, campaigns: () => EURO },
  yen: { name: 'Kotori Works', currency: 'JPY', timezone: 'Asia/Tokyo', campaigns: () => YEN },
  mixed: {
    ...AMERICAN,
    name: 'Wayfarer Labs',
    campaigns: () => [
      running('US', 'USD', '30.00', '1.00'),
      running('DE', 'EUR', '25.00', '0.90'),
      running('JP', 'JPY', '4000', '140'),
    ],
  },
  large: { ...AMERICAN, name: 'Northlight Studio', campaigns: largeCampaigns },
  rupiah: { name: 'Nusantara Digital', currency: 'IDR', timezone: 'Asia/Jakarta', campaigns: () => RUPIAH },
  invoiced: {
    name: 'Oakline Media',
    currency: 'GBP',
    timezone: 'Europe/London',
    paymentModel: 'LOC',
    campaigns: () => [running('GB', 'GBP', '25.00', '0.80')],
  },
  readOnly: {
    ...AMERICAN,
    name: 'Harbor Client',
    roles: ['API Account Read Only'],
    campaigns: () => [running('US', 'USD', '30.00', '1.00')],
  },
  empty: { ...AMERICAN, name: 'Blank Slate' },
  basic: { ...AMERICAN, name: 'Weekend Project', productFeatures: ['APPSTORE_APP_AUTOMATED'] },
  maps: { ...AMERICAN, name: 'Corner Bakery', productFeatures: ['BUSINESS_BRAND_MANUAL'] },
};

export function addSampleAccounts(directory: Directory, seed: number, scale: number): void {
  for (const [key, id] of Object.entries(ACCOUNTS)) {
    const { campaigns, ...profile } = SAMPLES[key as keyof typeof ACCOUNTS];
    directory.add(
      { id, ...profile },
      campaigns && ((account) => buildCampaigns(account, seed, campaigns(scale))),
    );
  }
}
