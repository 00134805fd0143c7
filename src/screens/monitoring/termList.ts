export const SEARCH_TERMS = {
  noun: 'search term',
  empty: {
    icon: 'search-outline',
    title: 'No search terms for this period',
    detail: 'They appear once people have seen the ads.',
  },
} as const;
