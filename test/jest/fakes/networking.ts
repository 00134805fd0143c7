// Stands in for the native half of React Native's XMLHttpRequest. It has no way to send anything by itself.
import { EventEmitter } from 'node:events';

/** What a test can see and set. */
export const network = {
  requests: [] as { method: string; url: string; headers: object; body: string; cookies: boolean }[],
  /** Resolves with `{ status, headers, text }`. */
  answer: async (_request) => Promise.reject(new Error('The Internet connection appears to be offline.')),
};

const events = new EventEmitter().setMaxListeners(0);

export default {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  sendRequest(method, _tracking, url, headers, body, _type, _incremental, _timeout, onId, cookies) {
    const request = { method, url, headers, body, cookies };
    const id = network.requests.push(request);
    onId(id);
    network.answer(request).then(
      (reply) => {
        events.emit('didReceiveNetworkResponse', [id, reply.status, reply.headers, url]);
        events.emit('didReceiveNetworkData', [id, reply.text]);
        events.emit('didCompleteNetworkResponse', [id, null, false]);
      },
      (error) => events.emit('didCompleteNetworkResponse', [id, error.message, false]),
    );
  },
  abortRequest: () => undefined,
};
