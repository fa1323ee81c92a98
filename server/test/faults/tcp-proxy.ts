import {once} from 'node:events';
import {type AddressInfo, connect, createServer, type Socket} from 'node:net';
import {pipeline} from 'node:stream';
import {onTestFinished} from 'vitest';

const POSTGRESQL_DEFAULT_PORT = 5432;

/** Proxies a server process's connections to PostgreSQL or the SMTP inbox, until the end of the current test. */
export async function startTcpProxy(targetUrl: string) {
  const {hostname, port} = new URL(targetUrl);
  const sockets = new Set<Socket>();
  const heldSockets: Socket[] = [];
  let mode: 'forward' | 'hold' | 'refuse' = 'forward';
  let refusedCount = 0;

  function forwardSocket(socket: Socket) {
    const target = connect({
      host: hostname,
      port: Number(port || POSTGRESQL_DEFAULT_PORT),
      noDelay: true,
    });
    pipeline(socket, target, socket, () => {});
  }

  const proxy = createServer({noDelay: true}, socket => {
    sockets.add(socket.on('error', () => {}));
    if (mode === 'forward') {
      forwardSocket(socket);
    } else if (mode === 'hold') {
      heldSockets.push(socket);
    } else {
      refusedCount++;
      socket.destroy();
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const closeSockets = () => sockets.forEach(socket => socket.destroy());
  onTestFinished(() => {
    proxy.close();
    closeSockets();
  });

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    url: url.href,
    getHeldCount: () => heldSockets.length,
    getRefusedCount: () => refusedCount,
    /** New connections get no answer until `resumeConnections`. */
    holdConnections() {
      mode = 'hold';
    },
    /** Closes the open connections, and each new one until `resumeConnections`. */
    refuseConnections() {
      mode = 'refuse';
      closeSockets();
    },
    resumeConnections() {
      mode = 'forward';
      heldSockets.splice(0).forEach(forwardSocket);
    },
  };
}
