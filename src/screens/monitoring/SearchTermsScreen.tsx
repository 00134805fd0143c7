export function SearchTermsScreen(): null {
  return null;
}
