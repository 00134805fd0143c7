export function PremiumSheet(): null {
  return null;
}
