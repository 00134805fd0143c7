// What works in Node and Chromium, but is missing, wrong, slow or bulky on a phone.

const missing = 'Phones do not have it.';
const ban = (message, entries) => entries.map((entry) => ({ ...entry, message }));
const named = (...names) => names.map((name) => ({ name }));
const methods = (...names) => names.map((property) => ({ property }));
const members = (object, ...names) => names.map((property) => ({ object, property }));

exports.globals = ban(missing, named('Buffer', 'Iterator'));

exports.intlGlobal = { name: 'Intl', message: 'Intl differs between phones. Use src/core/format.' };

exports.properties = [
  ...ban(missing, [
    ...methods('toSorted', 'throwIfAborted'),
    ...members('Object', 'groupBy'),
    ...members('Map', 'groupBy'),
    ...members('Array', 'fromAsync'),
    ...members('Intl', 'DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules'),
    ...members('Intl', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'),
  ]),
  ...ban('It is missing or wrong on iOS.', methods('formatToParts', 'formatRangeToParts')),
  ...ban(
    'It is slow on phones. Format with src/core/format, and sort on keys worked out once.',
    methods('localeCompare', 'toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'),
  ),
];

const iteratorHelper = '/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/';
const iteratorSource = '/^(keys|values|entries)$/';

exports.syntax = [
  {
    selector:
      `MemberExpression[property.name=${iteratorHelper}] > CallExpression.object` +
      `:matches([callee.property.name=${iteratorSource}][arguments.length=0], [callee.property.name="matchAll"])`,
    message: 'Phones have no iterator helpers. Spread into an array first.',
  },
  {
    selector: 'Property[key.name=/^(notation|signDisplay|roundingMode|trailingZeroDisplay)$/]',
    message: 'Phones ignore this number format option.',
  },
  {
    selector: 'Identifier[name=/^getRandomBytes(Async)?$/]',
    message: 'It can fall back to Math.random. Use getRandomValues.',
  },
  {
    selector: 'MemberExpression[object.name="AsyncStorage"][property.name="clear"]',
    message: 'It removes the install marker, so the next launch would wipe the keychain.',
  },
];

exports.imports = {
  paths: ban(
    'Import by path: Metro bundles all of a package.',
    named('date-fns', 'jose', '@expo/vector-icons', '@expo-google-fonts/inter'),
  ).map((path) => ({ ...path, allowTypeImports: true })),
  patterns: [{ group: ['node:*'], message: missing }],
};
