import { codeAsWords } from '@/features/ads/domain/object.rules';

/**
 * - `chosen`: the user set it up that way.
 * - `passing`: waiting cures it.
 * - `account`: it holds every campaign alike.
 * - `adGroups`: the campaign waits for its ad groups, whose own reasons tell the rest.
 * - `fault`: someone has to act on this object.
 */
type Cause = 'chosen' | 'passing' | 'account' | 'adGroups' | 'fault';

export interface Reason {
  cause: Cause;
  text: string;
}

export const AUTOMATED_GROUP_HELD = 'AUTOMATED_KEYWORDS_REQUIRED_AD_GROUP_NOT_RUNNING';

const NO_PAYMENT_METHOD = 'The account has no payment method';
const DECLINED = 'The account’s card was declined';
const POLICY = 'Apple suspended the account for a policy violation';
const FRANCE_UNANSWERED = 'Apple needs an answer to its legal question for France';

const TEXTS: Record<Cause, Record<string, string>> = {
  chosen: {
    PAUSED_BY_USER: 'It was paused',
    DELETED_BY_USER: 'It was deleted',
    SCHEDULE_EXPIRED: 'Its end date has passed',
    LIFETIME_BUDGET_EXHAUSTED: 'Its lifetime budget is spent',
  },
  adGroups: {
    AD_GROUPS_NOT_RUNNING: 'None of its ad groups is running',
    [AUTOMATED_GROUP_HELD]: 'Its automated ad group is not running',
  },
  passing: {
    PROCESSING: 'Apple is still setting it up',
    SCHEDULE_PENDING: 'Its start date has not come yet',
    MONTHLY_BUDGET_EXHAUSTED: 'This month’s budget is spent',
    FEATURE_NOT_YET_AVAILABLE: 'It uses a feature that is not available yet',
    PENDING_AUDIENCE_VERIFICATION: 'Apple is checking the size of its audience',
    APP_CONTENT_REVIEW_PENDING: 'Apple is reviewing the app’s content',
  },
  account: {
    NO_PAYMENT_METHOD_ON_FILE: NO_PAYMENT_METHOD,
    ORG_NO_PAYMENT_METHOD_ON_FILE: NO_PAYMENT_METHOD,
    PAYMENT_DECLINED: DECLINED,
    ORG_PAYMENT_TYPE_DECLINED: DECLINED,
    ORG_PAYMENT_METHOD_CHANGED: 'The account’s payment method has changed',
    ORG_CHARGE_BACK_DISPUTED: 'A charge to the account is in dispute',
    AD_ACCOUNT_PAYMENT_ISSUES: 'The account has a payment problem',
    TAX_VERIFICATION_PENDING: 'Apple is checking the account’s tax details',
    LINE_OF_CREDIT_EXHAUSTED: 'The account’s line of credit is used up',
    TERM_NOT_ACCEPTED: 'Apple’s terms have not been accepted',
    POLICY_VIOLATION: POLICY,
    ORG_SUSPENDED_POLICY_VIOLATION: POLICY,
    ORG_SUSPENDED_FRAUD: 'Apple suspended the account for suspected fraud',
    USER_REQUESTED_ACCOUNT_SUSPENSION: 'The account was suspended at its owner’s request',
  },
  fault: {
    PAUSED_BY_SYSTEM: 'Apple has paused it',
    AD_GROUPS_MISSING: 'It has no ad groups',
    AD_GROUPS_LIMITED: 'Some of its ad groups are limited',
    AUTOMATED_KEYWORDS_REQUIRED_AD_GROUP_MISSING: 'It has no automated ad group',
    KEYWORDS_MISSING: 'It has no keywords, and Search Match is off',
    ADS_NOT_RUNNING: 'None of its ads is running',
    AUDIENCE_BELOW_THRESHOLD: 'Its audience is too small',
    APP_NOT_ELIGIBLE: 'The app is not eligible for ads',
    APP_NOT_ELIGIBLE_SEARCHADS: 'The app is not eligible for ads',
    APP_NOT_ELIGIBLE_SUPPLY_PLACEMENT: 'The app is not eligible for this placement',
    APP_NOT_PUBLISHED_YET: 'The app is not on the App Store yet',
    APP_LANGUAGE_INCOMPATIBLE: 'The app lacks a language that some of its countries need',
    COUNTRIES_OR_REGIONS_NOT_ELIGIBLE: 'The app cannot be advertised in its countries',
    CONTENT_PROVIDER_UNLINKED: 'App Store Connect is no longer linked',
    SAPIN_LAW_AGENT_UNKNOWN: FRANCE_UNANSWERED,
    SAPIN_LAW_FRENCH_BIZ_UNKNOWN: FRANCE_UNANSWERED,
  },
};

const REASONS = new Map(
  Object.entries(TEXTS).flatMap(([cause, texts]) =>
    Object.entries(texts).map(([code, text]): [string, Reason] => [code, { cause: cause as Cause, text }]),
  ),
);

/** Apple adds codes. An unknown one shows as words, and counts as a fault unless it says that it is pending. */
export function reasonFor(code: string): Reason {
  return (
    REASONS.get(code) ?? { cause: code.includes('PENDING') ? 'passing' : 'fault', text: codeAsWords(code) }
  );
}

export function reasonsText(reasons: readonly Reason[]): string {
  return [...new Set(reasons.map((reason) => reason.text))].join('. ');
}
