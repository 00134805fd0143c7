export function AllKeywordsScreen(): null {
  return null;
}
