import { APPS } from './apps';
import type { CampaignPlan, GroupPlan } from './builder';
import { TOPICS } from './phrases';

/** An ad group of `count` generated keywords that share `taps` taps a day. */
export function keywordGroup(
  name: string,
  topics: string[],
  defaultBid: string,
  count: number,
  taps: number,
): GroupPlan {
  return { name, topics, defaultBid, longTail: { count, taps } };
}

/** An ad group with no keywords, whose `count` terms share `taps` taps a day. */
export function unmatchedGroup(
  name: string,
  topics: string[],
  defaultBid: string,
  count: number,
  taps: number,
): GroupPlan {
  return { name, topics, defaultBid, unmatched: { count, taps }, automated: name === 'Automated' };
}

const PENNYWELL: CampaignPlan[] = [
  {
    name: 'Pennywell US Generic',
    dailyBudget: '60.00',
    negatives: ['free', 'jobs'],
    groups: [
      {
        ...keywordGroup('Budgeting Core', TOPICS.budget, '1.00', 113, 8),
        negatives: ['car rental'],
        keywords: [
          { text: 'budget planner', bid: '1.20', taps: 15, installsPerTap: 0.72 },
          { text: 'money manager', matchType: 'BROAD', bid: '1.15', taps: 6, installsPerTap: 0 },
          { text: 'expense tracker', bid: '1.00', taps: 5.5 },
          { text: 'free budget app', matchType: 'BROAD', bid: '1.05', taps: 4, installsPerTap: 0 },
          { text: 'spending tracker', bid: null, taps: 3 },
          { text: 'debt payoff', bid: '0.90', status: 'PAUSED', taps: 2.5, lastSpentDaysAgo: 2 },
          { text: 'envelope budgeting', bid: '0.45', taps: 0, views: 60 },
          { text: 'cash book', deleted: true, taps: 2, lastSpentDaysAgo: 3 },
        ],
      },
      {
        ...keywordGroup('Bills', TOPICS.bills, '0.90', 58, 3),
        cpaGoal: '3.00',
        keywords: [
          { text: 'bill tracker', taps: 4.5, installsPerTap: 0.7 },
          { text: 'receipt scanner', bid: '0.95', taps: 3.6, installsPerTap: 0 },
        ],
      },
      unmatchedGroup('Search Match', TOPICS.budget, '0.70', 60, 5),
    ],
  },
  {
    name: 'Pennywell Discovery',
    dailyBudget: '35.00',
    targetCpa: '2.50',
    negatives: ['pennywell'],
    groups: [
      unmatchedGroup('Automated', TOPICS.budget, '1.40', 80, 17),
      {
        ...keywordGroup('Savings Themes', TOPICS.savings, '1.30', 39, 4),
        keywords: [{ text: 'savings goals', taps: 4 }],
      },
    ],
  },
  {
    name: 'Pennywell Brand',
    dailyBudget: '10.00',
    countries: ['US', 'CA', 'GB', 'AU'],
    groups: [
      {
        ...keywordGroup('Brand Terms', TOPICS.pennywell, '0.50', 19, 4),
        keywords: [{ text: 'pennywell', taps: 9, views: 25, installsPerTap: 0.85 }],
      },
    ],
  },
  {
    name: 'Pennywell UK & Ireland',
    dailyBudget: '20.00',
    countries: ['GB', 'IE'],
    groups: [
      { ...keywordGroup('Everyday Money', TOPICS.budget, '0.85', 90, 10), unmatched: { count: 15, taps: 2 } },
      keywordGroup('Direct Debits', TOPICS.bills, '0.75', 40, 4),
      keywordGroup('Saving Up', TOPICS.savings, '0.75', 30, 3),
    ],
  },
  {
    name: 'Pennywell Tax Season',
    dailyBudget: '25.00',
    lastSpentDaysAgo: 12,
    ended: true,
    groups: [keywordGroup('Tax Prep', TOPICS.tax, '1.40', 50, 14)],
  },
];

const STRIDELOG: CampaignPlan[] = [
  {
    name: 'Stridelog US Running',
    dailyBudget: '30.00',
    negatives: ['shoes'],
    groups: [
      {
        ...keywordGroup('Run Tracking', TOPICS.running, '0.95', 99, 12),
        keywords: [{ text: 'run tracker', taps: 7 }],
      },
      { ...keywordGroup('Race Training', TOPICS.races, '1.10', 60, 6), cpaGoal: '2.50' },
      unmatchedGroup('New Searches', TOPICS.running, '0.60', 30, 4),
    ],
  },
  {
    name: 'Stridelog Search Tab',
    dailyBudget: '15.00',
    placement: 'APPSTORE_SEARCH_TAB',
    groups: [
      unmatchedGroup('New Users', [], '0.80', 1, 11),
      unmatchedGroup('Returning Users', [], '0.60', 1, 4),
    ],
  },
  {
    name: 'Stridelog Rivals',
    dailyBudget: '20.00',
    status: 'PAUSED',
    lastSpentDaysAgo: 3,
    groups: [keywordGroup('Rival Names', TOPICS.rivals, '1.80', 40, 9)],
  },
];

const SPROUTLY: CampaignPlan[] = [
  {
    name: 'Sproutly US Plant Care',
    dailyBudget: '18.00',
    groups: [
      {
        ...keywordGroup('Watering', TOPICS.plants, '0.70', 79, 9),
        keywords: [{ text: 'plant care', taps: 8 }],
      },
      keywordGroup('Kitchen Garden', ['basil', 'tomato', 'balcony garden'], '0.55', 40, 4),
    ],
  },
  {
    name: 'Sproutly Growth',
    dailyBudget: '12.00',
    targetCpa: '1.80',
    countries: ['US', 'GB', 'AU'],
    groups: [
      unmatchedGroup('Automated', TOPICS.plants, '0.90', 50, 9),
      keywordGroup('Plant Health', ['leaf', 'repotting', 'fertilizer'], '0.90', 50, 3),
    ],
  },
  {
    name: 'Sproutly Canada',
    dailyBudget: '8.00',
    countries: ['CA'],
    groups: [
      keywordGroup('Indoor', TOPICS.plants, '0.20', 10, 0),
      keywordGroup('Outdoor', ['lawn', 'frost'], '0.20', 10, 0),
    ],
  },
  {
    name: 'Sproutly Brazil',
    dailyBudget: '10.00',
    countries: ['BR'],
    holdReasons: ['APP_NOT_ELIGIBLE'],
    lastSpentDaysAgo: 4,
    groups: [
      keywordGroup('Plantas', ['plantas', 'rega', 'suculentas'], '0.40', 40, 12),
      keywordGroup('Horta', ['horta', 'jardim'], '0.35', 20, 5),
    ],
  },
];

/** An indie with three apps. Copies beyond the first are numbered, as in "Pennywell 2 Brand". */
export function typicalCampaigns(scale: number): CampaignPlan[] {
  const plans = [
    ...PENNYWELL,
    ...STRIDELOG.map((plan) => ({ ...plan, adamId: APPS.stridelog.adamId })),
    ...SPROUTLY.map((plan) => ({ ...plan, adamId: APPS.sproutly.adamId })),
  ];
  return Array.from({ length: scale }, (_, copy) =>
    copy === 0 ? plans : plans.map((plan) => ({ ...plan, name: plan.name?.replace(' ', ` ${copy + 1} `) })),
  ).flat();
}
