export function ReplaceCredentialsScreen(): null {
  return null;
}
