import { APPS } from './apps';
import type { CampaignPlan } from './builder';
import { TOPICS } from './phrases';
import { keywordGroup, unmatchedGroup } from './typical';

const LINES = [
  { app: APPS.pennywell, theme: 'Budgeting', topics: TOPICS.budget },
  { app: APPS.pennywell, theme: 'Bills', topics: TOPICS.bills },
  { app: APPS.pennywell, theme: 'Savings', topics: TOPICS.savings },
  { app: APPS.stridelog, theme: 'Running', topics: TOPICS.running },
  { app: APPS.stridelog, theme: 'Races', topics: TOPICS.races },
  { app: APPS.stridelog, theme: 'Rivals', topics: TOPICS.rivals },
  { app: APPS.sproutly, theme: 'Plants', topics: TOPICS.plants },
];
const COUNTRIES_PER_LINE = 17;

/** 120 campaigns, 500 ad groups and 20,000 keywords: one very large campaign, and 119 by app, theme and country. */
export function largeCampaigns(): CampaignPlan[] {
  const worldwide: CampaignPlan = {
    name: 'Pennywell Worldwide',
    dailyBudget: '1500.00',
    countries: ['US', 'CA', 'GB', 'AU'],
    groups: [
      keywordGroup('Long Tail', TOPICS.budget, '1.00', 5000, 1400),
      keywordGroup('Tax', TOPICS.tax, '1.20', 60, 20),
      ...Array.from({ length: 22 }, (_, index) =>
        keywordGroup(`Experiment ${index + 1}`, TOPICS.savings, '0.80', 30, 5),
      ),
    ],
  };
  const regional = LINES.flatMap(({ app, theme, topics }, line) =>
    app.countries.slice(0, COUNTRIES_PER_LINE).map((country, rank): CampaignPlan => {
      // The last country of each line has no activity, and the one before it is paused.
      const taps = rank === COUNTRIES_PER_LINE - 1 ? 0 : 90 / (rank + line + 3);
      const paused = rank === COUNTRIES_PER_LINE - 2;
      return {
        name: `${app.appName} ${country} ${theme}`,
        adamId: app.adamId,
        countries: [country],
        franceAnswer: 'NOT_FRENCH_BUSINESS',
        dailyBudget: `${10 + 5 * Math.ceil(taps / 2)}.00`,
        status: paused ? 'PAUSED' : 'ENABLED',
        lastSpentDaysAgo: paused ? 5 : undefined,
        groups: [
          keywordGroup('Core', topics, '1.00', 60, taps),
          keywordGroup('Returning Users', topics, '0.80', 40, taps / 2),
          keywordGroup('Tablets', topics, '0.70', 20, taps / 4),
          unmatchedGroup('Search Match', topics, '0.60', taps > 0 ? 104 : 0, taps / 2),
        ],
      };
    }),
  );
  return [worldwide, ...regional];
}
