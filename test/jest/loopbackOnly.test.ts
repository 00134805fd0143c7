import net from 'node:net';
import { guardConnect } from './loopbackOnly';

// A plain object with a mock: nothing here can open a socket, even with the guard broken.
function guardedMock() {
  const connect = jest.fn();
  const socket = { connect };
  guardConnect(socket);
  return { socket, connect };
}

const callShapes = (host) => [[{ host, port: 443 }], [[{ host, port: 443 }, null]], [443, host]];

test.each(['example.invalid', '192.0.2.1', '127.0.0.1.example.invalid', '2001:db8::1'])(
  'refuses %s before connecting',
  (host) => {
    const { socket, connect } = guardedMock();
    for (const args of callShapes(host)) expect(() => socket.connect(...args)).toThrow(host);
    expect(connect).not.toHaveBeenCalled();
  },
);

test.each(['127.0.0.1', 'localhost', '::1', undefined])('lets %s through unchanged', (host) => {
  const { socket, connect } = guardedMock();
  for (const args of callShapes(host)) socket.connect(...args);
  expect(connect.mock.calls).toEqual(callShapes(host));
});

test("is in place on Node's sockets", () => {
  expect(net.Socket.prototype.connect.name).toBe('connectToLoopback');
});
