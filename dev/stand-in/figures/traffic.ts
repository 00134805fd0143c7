import { append } from '../state/table';
import type { Day } from './calendar';
import { addTo, type Figures, NOTHING, type Source, sum } from './figures';

export interface Term {
  campaignId: number;
  adGroupId: number;
  /** Null for Search Match, and on placements that have no keywords. */
  keywordId: number | null;
  /** Null for the low-volume terms that Apple withholds. */
  text: string | null;
  source: Source;
}

export type Level = 'campaigns' | 'adgroups' | 'keywords' | 'searchterms';

/** Below this many terms, adding up a day again is cheaper than remembering it. */
const TERMS_WORTH_CACHING = 10;

function cached<T>(cache: Map<string, T>, key: string, compute: () => T): T {
  const value = cache.get(key) ?? compute();
  cache.set(key, value);
  return value;
}

/** The traffic behind one report row. */
export class Series {
  private readonly terms: Term[];
  private readonly cachesDays: boolean;
  private readonly sums = new Map<string, Figures>();
  private hourly?: Map<string, Figures[]>;

  constructor(terms: Term[]) {
    this.terms = terms;
    this.cachesDays = terms.length >= TERMS_WORTH_CACHING;
  }

  /** `key` stands for the days. Pass it when thousands of rows would each work it out. */
  total(days: Day[], key = JSON.stringify(days)): Figures {
    return cached(this.sums, key, () =>
      this.cachesDays ? sum(days.map((day) => this.day(day))) : this.addUp(days),
    );
  }

  day(day: Day): Figures {
    return this.cachesDays
      ? cached(this.sums, JSON.stringify(day), () => this.addUp([day]))
      : this.addUp([day]);
  }

  /** One entry for each hour of the day that has begun. */
  hours(day: Day): Figures[] {
    this.hourly ??= new Map();
    return cached(this.hourly, JSON.stringify(day), () => {
      const accruals = this.terms.map((term) => term.source(day)).filter((accrual) => accrual !== null);
      const soFar = Array.from({ length: day.hours }, (_, hour) =>
        sum(accruals.map((accrual) => accrual(hour + 1))),
      );
      return soFar.map((figures, hour) => addTo({ ...figures }, soFar[hour - 1] ?? NOTHING, -1));
    });
  }

  private addUp(days: Day[]): Figures {
    const total = sum([]);
    for (const term of this.terms) {
      for (const day of days) {
        const accrual = term.source(day);
        if (accrual) addTo(total, accrual(day.hours));
      }
    }
    return total;
  }
}

/** What a report row is about: an object's id, or a term. */
export type Subject = number | Term;

const SUBJECT_OF: Record<Level, (term: Term) => Subject | null> = {
  campaigns: (term) => term.campaignId,
  adgroups: (term) => term.adGroupId,
  keywords: (term) => term.keywordId,
  searchterms: (term) => term,
};

/** An account's search terms, grouped into the rows of each report level. */
export class Traffic {
  readonly terms: Term[] = [];
  private readonly groupings = new Map<string, Map<Subject, Series>>();

  add(term: Term): void {
    this.terms.push(term);
    if (this.groupings.size > 0) this.groupings.clear();
  }

  series(level: Level, campaignId?: number): Map<Subject, Series> {
    return cached(this.groupings, `${level} ${campaignId}`, () => this.group(level, campaignId));
  }

  private group(level: Level, campaignId?: number): Map<Subject, Series> {
    const groups = new Map<Subject, Term[]>();
    for (const term of this.terms) {
      const subject = SUBJECT_OF[level](term);
      if (subject !== null && (campaignId ?? term.campaignId) === term.campaignId)
        append(groups, subject, term);
    }
    return new Map(Array.from(groups, ([subject, terms]) => [subject, new Series(terms)]));
  }
}
