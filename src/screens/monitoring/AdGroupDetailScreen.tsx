export function AdGroupDetailScreen(): null {
  return null;
}
