import type { SocketAdapter } from "@/lib/platform/socket";

export const nativeSocket: SocketAdapter = {
  openSocket(url, listener) {
    const webSocket = new WebSocket(url);
    webSocket.onopen = () => listener.onOpen();
    webSocket.onmessage = ({ data }) => listener.onMessage(String(data));
    // A close event follows every error event.
    webSocket.onclose = () => listener.onClose();
    return {
      send: (text) => webSocket.send(text),
      close() {
        // React Native on Android ignores close() until the handshake has finished.
        webSocket.onopen = () => webSocket.close();
        webSocket.onmessage = null;
        webSocket.onclose = null;
        webSocket.close();
      },
    };
  },
};
