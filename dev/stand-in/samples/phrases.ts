const list = (words: string): string[] => words.split(', ');

/** What people search for, by the subject of an ad group. */
export const TOPICS = {
  budget: list(
    'budget, monthly budget, household budget, spending, expense, paycheck, cash flow, money, personal finance, weekly budget, income, grocery budget',
  ),
  bills: list('bill, subscription, receipt, invoice, rent, utility bill, payment, due date'),
  savings: list('savings, emergency fund, sinking fund, net worth, no spend, vacation fund'),
  tax: list('tax, tax refund, deduction, mileage, write off, freelance tax'),
  pennywell: list('pennywell, penny well, pennywel'),
  running: list('running, jogging, pace, 5k, 10k, treadmill, interval, trail run, cardio'),
  races: list('marathon, half marathon, race, long run, tempo run, ultra'),
  rivals: list('pacemate, runloop, milebuddy, jogpilot'),
  plants: list('plant, houseplant, watering, succulent, orchid, herb garden, cactus, monstera, seedling'),
  german: list('haushalt, ausgaben, finanzen, sparen, kosten, taschengeld'),
};

const TOOLS = list(
  'app, tracker, planner, log, calendar, reminder, journal, calculator, organizer, widget, diary, coach',
);
const OPENINGS = ['', ...list('simple , best , easy , daily , offline , smart , private ')];
const ENDINGS = [
  '',
  ...list(' for iphone,  for beginners,  no ads,  for ipad,  for couples,  with sync,  for students'),
];

/** Endless distinct phrases, the short and common ones first. */
export function phrase(topics: string[], index: number): string {
  let rest = index;
  const pick = (words: string[], shift = 0): string => {
    const word = words[(rest + shift) % words.length] ?? '';
    rest = Math.floor(rest / words.length);
    return word;
  };
  const subject = `${pick(topics)} ${pick(TOOLS, index % topics.length)}`;
  const text = `${pick(OPENINGS)}${subject}${pick(ENDINGS)}`;
  return rest > 0 ? `${text} ${rest + 1}` : text;
}
