import type { SocketAdapter } from "@/lib/platform/socket";

/** The server's end of a connection. */
interface FakeConnection {
  url: string;
  receivedMessages: string[];
  isClosed: boolean;
  accept(): void;
  send(text: string): void;
  close(): void;
}

interface FakeSocket extends SocketAdapter {
  connections: FakeConnection[];
}

export function createFakeSocket(): FakeSocket {
  const connections: FakeConnection[] = [];
  return {
    connections,
    openSocket(url, listener) {
      const connection: FakeConnection = {
        url,
        receivedMessages: [],
        isClosed: false,
        accept: listener.onOpen,
        send: listener.onMessage,
        close() {
          connection.isClosed = true;
          listener.onClose();
        },
      };
      connections.push(connection);
      return {
        send: (text) => connection.receivedMessages.push(text),
        close() {
          connection.isClosed = true;
        },
      };
    },
  };
}
