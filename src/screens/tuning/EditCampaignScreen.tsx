export function EditCampaignScreen(): null {
  return null;
}
