export function EditAdGroupScreen(): null {
  return null;
}
