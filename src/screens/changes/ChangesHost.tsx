export function ChangesHost(): null {
  return null;
}
