export function OrgPickerScreen(): null {
  return null;
}
