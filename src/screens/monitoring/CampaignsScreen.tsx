export function CampaignsScreen(): null {
  return null;
}
