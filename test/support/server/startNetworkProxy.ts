import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { listenOnLoopback } from '../../../dev/listenOnLoopback';

/** A TCP proxy for `serverUrl`. While it is unreachable, HTTP requests and sockets really fail. */
export async function startNetworkProxy(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const clientSockets = new Set<Socket>();
  let isReachable = true;

  const proxy = createServer((clientSocket) => {
    if (!isReachable) {
      clientSocket.destroy();
      return;
    }
    clientSockets.add(clientSocket);
    const serverSocket = connect(Number(port), hostname);
    pipeline(clientSocket, serverSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });

  function setReachable(value: boolean) {
    isReachable = value;
    if (!isReachable) clientSockets.forEach((socket) => socket.destroy());
  }

  return {
    url: await listenOnLoopback(proxy),
    setReachable,
    stop() {
      setReachable(false);
      proxy.close();
    },
  };
}
