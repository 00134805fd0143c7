export function SearchTermDetailScreen(): null {
  return null;
}
