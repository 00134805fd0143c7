import net from 'node:net';

const guarded = Symbol.for('adtiller.test.loopbackOnly');

export function isLoopback(host: string) {
  return ['localhost', '::1', '[::1]'].includes(host) || (net.isIPv4(host) && host.startsWith('127.'));
}

/** `connect` takes (options), (port, host) or (path), and Node passes its own calls as one array. */
function hostOf(args) {
  const [first, second] = args.flat();
  if (typeof first === 'object') return first.path ? undefined : first.host;
  return typeof second === 'string' ? second : undefined;
}

/** Makes `socket.connect` throw, before any lookup, for a host other than this machine. */
export function guardConnect(socket) {
  // Test files in one worker share Node's modules.
  if (socket[guarded]) return;
  socket[guarded] = true;
  const { connect } = socket;
  socket.connect = function connectToLoopback(...args) {
    const host = hostOf(args);
    if (host && !isLoopback(host)) throw new Error(`Tests stay on loopback, but one tried to reach ${host}.`);
    return connect.apply(this, args);
  };
}

export function allowLoopbackOnly() {
  guardConnect(net.Socket.prototype);
  // A proxy on this machine would carry a request further.
  Object.assign(process.env, { no_proxy: '*', NO_PROXY: '*' });
}
