const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

const absent: [owner: object, names: string[]][] = [
  [globalThis, ['crypto', 'Iterator']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [iteratorPrototype, Object.getOwnPropertyNames(iteratorPrototype)],
  [Intl, ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules']],
  [Intl, ['RelativeTimeFormat', 'Segmenter', 'supportedValuesOf']],
  [Intl.NumberFormat.prototype, ['formatToParts', 'formatRange', 'formatRangeToParts']],
  [Intl.DateTimeFormat.prototype, ['formatToParts', 'formatRange', 'formatRangeToParts']],
];

/** Deletes the built-ins that Node has and Hermes lacks, so that a library that needs one fails here too. */
export function removeWhatPhonesLack() {
  for (const [owner, names] of absent) {
    for (const name of names) delete owner[name];
  }
}
