import type { Mark } from '@/features/changes/domain/mark.rules';

/** A search term, and where it was reported. */
export interface Term {
  campaignId: number;
  adGroupId?: number;
  text: string;
}

export interface TermMarks {
  /** Some ad group of the campaign has a keyword with this text. */
  isKeyword: boolean;
  /** A negative with this text holds in the term's ad group. */
  isExcluded: boolean;
  /** Set while such a keyword, or such a negative, is being added or is not confirmed. */
  adding: Mark | undefined;
  excluding: Mark | undefined;
}
