export function SetupHelpScreen(): null {
  return null;
}
