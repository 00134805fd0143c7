import { append } from '../state/table';
import type { Day } from './calendar';
import { addTo, type Figures, NOTHING, type Source } from './figures';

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

/** The traffic behind one report row. */
export class Series {
  private readonly terms: Term[];
  private readonly cache = new Map<string, Figures>();

  constructor(terms: Term[]) {
    this.terms = terms;
  }

  /** `key` stands for the days, so that thousands of rows need not each work it out. */
  total(days: Day[], key: string): Figures {
    return this.cached(key, () => days.reduce((total, day) => addTo(total, this.day(day)), { ...NOTHING }));
  }

  day(day: Day, hours = day.hours): Figures {
    if (this.terms.length < TERMS_WORTH_CACHING) return this.addUp(day, hours);
    return this.cached(`${day.number} ${day.hours} ${hours}`, () => this.addUp(day, hours));
  }

  hour(day: Day, hour: number): Figures {
    return addTo({ ...this.day(day, hour + 1) }, this.day(day, hour), -1);
  }

  private addUp(day: Day, hours: number): Figures {
    return this.terms.reduce((total, term) => addTo(total, term.source(day, hours)), { ...NOTHING });
  }

  private cached(key: string, compute: () => Figures): Figures {
    const figures = this.cache.get(key) ?? compute();
    this.cache.set(key, figures);
    return figures;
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
    const key = `${level} ${campaignId}`;
    const grouping = this.groupings.get(key) ?? this.group(level, campaignId);
    this.groupings.set(key, grouping);
    return grouping;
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
