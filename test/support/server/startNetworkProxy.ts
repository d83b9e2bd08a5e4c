import { connect, createServer, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import { listenOnLoopback } from '../../../dev/listenOnLoopback';

/** A TCP proxy for `serverUrl`. While it is unreachable, HTTP requests and sockets really fail. */
export async function startNetworkProxy(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const clientSockets = new Set<Socket>();
  let isReachable = true;
  let responseGate = Promise.resolve();

  const proxy = createServer((clientSocket) => {
    if (!isReachable) {
      clientSocket.destroy();
      return;
    }
    clientSockets.add(clientSocket);
    // Half-open, so that a held response outlives the server's keep-alive timeout.
    const serverSocket = connect({ port: Number(port), host: hostname, allowHalfOpen: true });
    const gatedResponses = new Transform({
      transform: (chunk, _encoding, callback) =>
        void responseGate.then(() => callback(null, chunk)),
    });
    pipeline(clientSocket, serverSocket, gatedResponses, clientSocket, () =>
      clientSockets.delete(clientSocket),
    );
  });

  function setReachable(value: boolean) {
    isReachable = value;
    if (!isReachable) clientSockets.forEach((socket) => socket.destroy());
  }

  /** Requests still reach the server, but no response arrives until the result is called. */
  function holdResponses() {
    let releaseResponses!: () => void;
    responseGate = new Promise((resolve) => (releaseResponses = resolve));
    return releaseResponses;
  }

  return {
    url: await listenOnLoopback(proxy),
    setReachable,
    holdResponses,
    stop() {
      setReachable(false);
      proxy.close();
    },
  };
}
