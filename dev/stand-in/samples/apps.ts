export interface App {
  adamId: number;
  appName: string;
  developerName: string;
  /** Where it can be promoted. */
  countries: string[];
}

/** The countries where the stand-in's Apple Ads runs. */
export const COUNTRIES = 'US CA MX BR GB IE DE AT CH FR BE NL ES IT SE PL KZ JP KR ID IN AU CN'.split(' ');

function app(adamId: number, appName: string, notIn: string[]): App {
  return {
    adamId,
    appName,
    developerName: 'Fernleaf Apps',
    countries: COUNTRIES.filter((code) => !notIn.includes(code)),
  };
}

/** Every account owns these. */
export const APPS = {
  pennywell: app(6_448_210_371, 'Pennywell', ['CN', 'KR']),
  stridelog: app(6_451_937_264, 'Stridelog', ['CN']),
  sproutly: app(6_470_558_129, 'Sproutly', ['CN', 'BR']),
  watering: app(6_482_014_906, 'Полив растений', ['CN', 'BR', 'KR']),
};

export const PRODUCT_PAGES = [
  {
    id: '3f6c1a52-8d07-4b9e-a214-5c70e9d1b601',
    adamId: APPS.pennywell.adamId,
    name: 'Couples',
    state: 'VISIBLE',
  },
  {
    id: '7b20d9e4-15ac-4f63-9e58-0a4d2c87f302',
    adamId: APPS.pennywell.adamId,
    name: 'Students',
    state: 'VISIBLE',
  },
  {
    id: 'a94e7c10-62fb-4d35-8c71-e3b60f5a2903',
    adamId: APPS.pennywell.adamId,
    name: 'Holiday draft',
    state: 'HIDDEN',
  },
  {
    id: 'c51b08f7-9e34-4a82-b6d0-71f2a8c4e504',
    adamId: APPS.stridelog.adamId,
    name: 'First marathon',
    state: 'VISIBLE',
  },
];

export function ownedApp(adamId: number): App | undefined {
  return Object.values(APPS).find((candidate) => candidate.adamId === adamId);
}
