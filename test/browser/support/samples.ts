/** The typical account's top spender at each level. */
export const CAMPAIGN = 'Pennywell US Generic';
export const AD_GROUP = 'Budgeting Core';
export const KEYWORD = 'budget planner';
