// The app has a store build's configuration here. Nothing is sent: the network is a function in this file.
import { generateKeyPairSync } from 'node:crypto';

import NetInfo from '@react-native-community/netinfo';

import { network } from '../jest/fakes/networking';
import { emit, enter, eventually, press, see } from './gestures';
import { launchApp } from './launchApp';

const REPLIES = {
  '/auth/oauth2/token': { access_token: 'made-up' },
  '/v1/acls': { result: { acls: [{ adAccount: { id: 1, name: 'Solo' }, roles: ['API Account Manager'] }] } },
  '/v1/ad-accounts/1': { result: { name: 'Solo', currency: 'EUR' } },
};

/** Every other request gets no reply, which sets off the probe as well. */
async function answer({ url }) {
  const body = REPLIES[new URL(url).pathname];
  if (!body) throw new Error('The network connection was lost.');
  return { status: 200, headers: {}, text: JSON.stringify(body) };
}

test("a store build addresses Apple's two hosts and no other, and NetInfo asks nobody", async () => {
  const { otherTransports, printed, quit } = launchApp({ answer });
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'prime256v1' });
  try {
    for (const label of ['Client ID', 'Team ID', 'Key ID']) await enter(label, 'made-up');
    await enter('Private key', privateKey.export({ type: 'sec1', format: 'pem' }));
    await press('Connect');
    await press(/^Solo/);
    await see(/^Offline/);
    emit('netInfo.networkStatusDidChange', { type: 'cellular', isConnected: true });

    const origins = new Set(network.requests.map(({ url }) => new URL(url).origin));
    expect([...origins]).toEqual(['https://appleid.apple.com', 'https://api.ads.apple.com']);
    for (const transport of Object.values(otherTransports)) expect(transport).not.toHaveBeenCalled();
    expect(printed).toEqual([]);

    // Back on its defaults NetInfo does ask, and the same spy hears it.
    NetInfo.configure({});
    await eventually(() => expect(otherTransports.fetch).toHaveBeenCalled());
  } finally {
    await quit();
  }
});
