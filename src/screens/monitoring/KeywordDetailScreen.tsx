export function KeywordDetailScreen(): null {
  return null;
}
