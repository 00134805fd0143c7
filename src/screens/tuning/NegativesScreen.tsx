export function NegativesScreen(): null {
  return null;
}
