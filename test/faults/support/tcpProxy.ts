import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** `reset` closes each connection at once. `stall` accepts it and never answers. */
type ProxyMode = 'forward' | 'reset' | 'stall';

/** Starts a proxy to a loopback port, whose mode simulates an outage of the target. */
export async function startTcpProxy(targetPort: number) {
  let mode: ProxyMode = 'forward';
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket)).on('error', () => socket.destroy());
    if (mode === 'forward') {
      pipeline(socket, connect(targetPort, '127.0.0.1'), socket, () => socket.destroy());
    } else if (mode === 'reset') {
      socket.resetAndDestroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function closeConnections() {
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    port: (server.address() as AddressInfo).port,
    setMode(newMode: ProxyMode) {
      if (newMode !== mode) {
        mode = newMode;
        closeConnections();
      }
    },
    async close() {
      closeConnections();
      await once(server.close(), 'close');
    },
  };
}
