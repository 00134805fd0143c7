// One walk through the whole app, with failures on the way. Each leg starts where the one before it ended.
import { TAB_ROLE } from '@/components/inputs/tabRole';
import { fireEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ACCOUNTS } from '../../dev/stand-in/standIn';
import { ANY_WRITE } from '../browser/support/requests';
import { CAMPAIGN } from '../browser/support/samples';
import { nativeModules } from '../jest/fakes/nativeModules';
import { keychain } from '../jest/fakes/secureStore';
import { confirm, emit, enter, eventually, labelled, press, see, sheetClosed } from './gestures';

async function connect(standIn) {
  const { clientId, teamId, keyId, privateKeyPem } = standIn.sampleLogin;
  await press('Where do I get these?');
  await press('Back');

  await enter('Client ID', `clientId ${clientId} teamId ${teamId}`);
  await enter('Key ID', 'mistyped');
  await enter('Private key', privateKeyPem);
  await press('Connect');
  await see(/^Apple refused the credentials/);

  await enter('Key ID', keyId);
  await press('Connect');
  await press(/^Fernleaf Apps/);
}

async function pauseAndResume(standIn) {
  const { campaigns } = standIn.account(ACCOUNTS.typical);
  const message = `Refused for Bearer ${standIn.tokens.at(-1)}`;
  standIn.inject({ match: ANY_WRITE, fault: { type: 'error', status: 400, message } });
  await press(`Pause ${CAMPAIGN}`);
  await confirm();
  await see(/Refused for Bearer/);

  standIn.inject({ match: ANY_WRITE, fault: { type: 'lost', applied: true } });
  await press(`Pause ${CAMPAIGN}`);
  await confirm();
  await labelled(`Resume ${CAMPAIGN}`);
  expect(campaigns.find({ name: CAMPAIGN }).status).toBe('PAUSED');

  standIn.expireTokens();
  await press(`Resume ${CAMPAIGN}`);
  await confirm();
  await labelled(`Pause ${CAMPAIGN}`);
  expect(campaigns.find({ name: CAMPAIGN }).status).toBe('ENABLED');
}

async function lookAround() {
  emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
  await see(/^Offline/);
  emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected: true });

  await press('Sort and filter');
  await press('Done');
  await press('Select');
  await press('Done');
  await press('Activity');
  await press(new RegExp(CAMPAIGN));
  await press('Close');
  await press('Back');
  await press('All keywords');
  await labelled(/^Chart of/);
  await press('Back');
  await press(/needs? attention/);
  await see('Judged on the last 7 days');
  await press('Back');
}

async function openCampaign(standIn) {
  standIn.inject({
    match: { path: '/reports/apps/adgroups/query' },
    times: Infinity,
    fault: { type: 'html' },
  });
  await press(new RegExp(`^${CAMPAIGN},`));
  await see(/HTTP 503/);
  standIn.clearFaults();
  await press('Retry');
  // A chart is drawn once it knows its width.
  fireEvent(await labelled(/^Daily spend chart/), 'layout', { nativeEvent: { layout: { width: 340 } } });

  await press('Edit');
  await press('Unlock for $19.99');
  await enter('Daily budget', '70');
  await press('Back');
  await press('Discard');
  await press('Negatives');
  await labelled('Remove jobs');
  await press('Add negative keyword');
  await press('Close');
  await press('Back');
}

async function tuneKeywords(standIn) {
  await press(/^Budgeting Core,/);
  await press('Edit');
  await press(/Placement/);
  await press('Close');
  await press('Back');
  await press('Search terms');
  await press('Add as keyword');
  await press('Close');
  await press('Back');

  await press(/^budget planner,/);
  await enter('New bid', '1,44');
  await press('Apply');
  await confirm();
  expect(standIn.account(ACCOUNTS.typical).keywords.find({ text: 'budget planner' }).bid).toBe('1.44');
  await press('Chart of budget planner');
  await press('Chart of budget planner app');
  await labelled(/^Daily spend chart/);
  for (let depth = 4; depth > 0; depth -= 1) await press('Back');
}

async function enterKeywords() {
  await press('Paste a list');
  await enter('Keyword list', 'coins');
  await press('Add keywords');

  // The return key adds a row, and leaving a row spreads its commas.
  fireEvent(await labelled('Keyword 1'), 'submitEditing');
  await enter('Keyword 2', 'purse, wallet');
  fireEvent(await labelled('Keyword 2'), 'blur');
  expect(await labelled('Keyword 3')).toHaveDisplayValue('wallet');

  if (Platform.OS !== 'android') return;
  emit('hardwareBackPress');
  await press(/^Start date/);
  await eventually(() => expect(nativeModules.RNCDatePicker.open).toHaveBeenCalled());
  await press('Next');
}

async function createCampaign(standIn) {
  await press('Create', TAB_ROLE);
  await press(/^Pennywell/, 'radio');
  await press('Next');
  await press('Germany', 'checkbox');
  await press('Next');
  await enter('Daily budget', '20');
  await press('Next');
  await enter('Default bid', '1');
  await press('Next');
  await enterKeywords();
  await press('Next');
  await press('Couples', 'radio');
  await press('Next');
  await press('Create campaign');
  await confirm();
  expect(standIn.account(ACCOUNTS.typical).keywords.list({ text: 'purse' })).toHaveLength(1);
  await press('Back');
}

async function pauseAll(standIn) {
  await press('Pause all');
  await confirm();
  expect(standIn.account(ACCOUNTS.typical).campaigns.list({ status: 'ENABLED' })).toEqual([]);
  await press('Resume these');
  await press('Cancel');
}

async function leave(standIn) {
  await press(/switch organization$/);
  await press('Back');
  await press('Settings', TAB_ROLE);
  await press('Dark', TAB_ROLE);
  await press(/Privacy statement/);
  await press('Back');
  await press(/Replace credentials/);
  await press('Back');

  standIn.revokeLogin(standIn.sampleLogin.clientId);
  await press(/switch organization$/);
  await see(/^Your credentials are still on this device/);
  await press('Delete credentials');
  keychain.locked = true;
  await press('Delete');
  await see('The credentials were not deleted');
  keychain.locked = false;
  await press('Delete');
  await sheetClosed();
  expect(await labelled('Client ID')).toHaveDisplayValue('');
}

export const LEGS = [
  connect,
  pauseAndResume,
  lookAround,
  openCampaign,
  tuneKeywords,
  createCampaign,
  pauseAll,
  leave,
];
