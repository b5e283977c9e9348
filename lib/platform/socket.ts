export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called when the connection fails or the server ends it, and not after `close`. */
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface SocketAdapter {
  openSocket(url: string, listener: SocketListener): Socket;
}
