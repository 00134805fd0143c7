import { connect, openOrg, openTab } from '../../../test/browser/support/actions';
import { button, heading, row, shown, toast } from '../../../test/browser/support/controls';
import type { Walker } from '../walker';

export async function firstRun({ page, standIn, tap, stop }: Walker): Promise<void> {
  await page.goto(standIn.url);
  await stop('connect', button(page, 'Connect'));
  await tap('Connect');
  await stop('connect-incomplete', page.getByRole('alert'));
  await tap('Where do I get these?');
  await stop('setup-help', heading(page, 'Get your credentials'));
  await tap('Back');
  await connect(page, { ...standIn.addLogin(), privateKeyPem: standIn.sampleLogin.privateKeyPem });
  await stop('connect-refused', shown(page, 'invalid_client'));
  await connect(page, standIn.sampleLogin);
  await stop('organizations', row(page, 'Fernleaf Apps'));
  standIn.revokeLogin(standIn.sampleLogin.clientId);
  await tap('Refresh');
  await stop('credentials-revoked', button(page, 'Delete credentials'));
}

export async function settings({ page, standIn, tap, scrollTo, stop }: Walker): Promise<void> {
  await openOrg(page, standIn);
  await tap('Fernleaf Apps, switch organization');
  await stop('organizations-locked', row(page, 'Kotori Works'));
  await tap('Back');
  await openTab(page, 'Settings');
  await stop('settings', button(page, 'Get Premium'));
  await scrollTo(shown(page, /^Version/));
  await stop('settings-end', shown(page, /^Version/));
  await tap('Get Premium');
  await stop('premium', button(page, /^Unlock for/));
  await tap('Close', 'Privacy statement');
  await stop('privacy', heading(page, 'Privacy statement'));
  await tap('Back', button(page, /^Replace credentials/));
  await stop('replace-credentials', heading(page, 'Replace credentials'));
  await tap('Back', button(page, /^Delete credentials/));
  await stop('delete-credentials', button(page, 'Delete'));
  await tap('Cancel', 'Restore purchase');
  await stop('nothing-to-restore', toast(page, 'No purchase to restore'));
}
