// Stands in for expo-localization. Plain JavaScript, so that it runs on Hermes too.

const american = {
  locale: {
    languageTag: 'en-US',
    languageCode: 'en',
    regionCode: 'US',
    currencyCode: 'USD',
    decimalSeparator: '.',
    digitGroupingSeparator: ',',
    textDirection: 'ltr',
  },
  calendar: { calendar: 'gregory', timeZone: 'America/Los_Angeles', uses24hourClock: false, firstWeekday: 1 },
};

/** What a test can see and set. */
export const device = {
  locale: { ...american.locale },
  calendar: { ...american.calendar },
  reset() {
    device.locale = { ...american.locale };
    device.calendar = { ...american.calendar };
  },
};

export const getLocales = () => [device.locale];
export const getCalendars = () => [device.calendar];
export { getLocales as useLocales, getCalendars as useCalendars };
