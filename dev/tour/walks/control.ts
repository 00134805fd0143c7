import { openOrg } from '../../../test/browser/support/actions';
import { button, radio, readyToConfirm, said, shown, toast } from '../../../test/browser/support/controls';
import { PUT } from '../../../test/browser/support/requests';
import { CAMPAIGN } from '../../../test/browser/support/samples';
import type { Walker } from '../walker';

const REASON = 'The campaign cannot be updated while its app is being reviewed. Try again after the review.';

export async function pausing({ page, standIn, tap, stop }: Walker): Promise<void> {
  await openOrg(page, standIn);
  await button(page, '4 need attention').waitFor();
  await tap(`Pause ${CAMPAIGN}`);
  await stop('confirm-pause', readyToConfirm(page));
  const held = standIn.inject({ match: PUT, fault: { type: 'hold-reply' } });
  await tap('Confirm');
  await stop('pausing', shown(page, 'Pausing…'));
  held.release();
  await stop('paused', toast(page, `Paused ${CAMPAIGN}`));

  standIn.inject({ match: PUT, fault: { type: 'error', status: 400, message: REASON } });
  await tap(`Resume ${CAMPAIGN}`);
  await stop('confirm-resume', readyToConfirm(page));
  await tap('Confirm');
  await stop('refused', toast(page, REASON));

  standIn.inject({ match: PUT, fault: { type: 'late' } });
  await tap(`Resume ${CAMPAIGN}`, 'Confirm');
  await stop('not-confirmed', button(page, '1 change is not confirmed'));
  await tap(button(page, /more notices?$/));
  await stop('notices', button(page, 'Fewer notices'));
  await page.reload();
  await tap('Activity');
  await stop('activity', shown(page, 'Not applied'));
  await tap(button(page, /^Pause Pennywell/));
  await stop('activity-detail', button(page, 'Close'));
}

export async function pausingMany({ page, standIn, tap, stop }: Walker): Promise<void> {
  await openOrg(page, standIn);
  await tap('All keywords', radio(page, 'Needs attention 3'), 'Select', 'Select all');
  await stop('selecting', shown(page, '3 of 3 selected'));
  await tap('Pause selected');
  await stop('confirm-many', readyToConfirm(page));
  standIn.inject({
    match: { path: '/keywords/bulk-update' },
    fault: { type: 'partial', failed: [1], message: 'The keyword is under review.' },
  });
  await tap('Confirm');
  await stop('batch-result', said(page, 'Not applied'));
  await tap('Retry 1', 'Confirm');
  await toast(page, /Paused/).waitFor();

  await page.reload();
  await tap('Select', 'Select all');
  await stop('selecting-campaigns', button(page, 'Resume selected'));
  await tap('Done', 'Pause all');
  await stop('pause-all', readyToConfirm(page));
  const held = standIn.inject({ match: PUT, skip: 7, times: 4, fault: { type: 'hold-reply' } });
  await tap('Confirm');
  await stop('batch-progress', said(page, '7 paused, 4 to go'));
  held.release();
  await stop('all-paused', toast(page, 'All paused'));
  await tap('Resume these');
  await stop('resume-these', readyToConfirm(page));
}
