/** What typed text means, or a sentence that says why it cannot be used. */
export type Parsed<T> = { value: T; problem?: undefined } | { value?: undefined; problem: string };
