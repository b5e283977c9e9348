import { nativeSocket } from "@/lib/platform/native/socket";

function openSocket() {
  const webSocket = { send: jest.fn(), close: jest.fn() };
  globalThis.WebSocket = jest.fn(() => webSocket);
  const listener = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  return { webSocket, listener, socket: nativeSocket.openSocket("wss://api.test/live", listener) };
}

test("text is passed in both directions", () => {
  const { webSocket, listener, socket } = openSocket();

  socket.send("subscription");
  webSocket.onmessage({ data: "account" });

  expect(webSocket.send).toHaveBeenCalledWith("subscription");
  expect(listener.onMessage).toHaveBeenCalledWith("account");
});

test("the app's own close is not reported as a disconnect", () => {
  const { webSocket, listener, socket } = openSocket();

  socket.close();
  webSocket.onclose?.();

  expect(listener.onClose).not.toHaveBeenCalled();
});

test("a socket closed during its handshake is closed again once it opens", () => {
  const { webSocket, socket } = openSocket();

  socket.close();
  webSocket.onopen();

  expect(webSocket.close).toHaveBeenCalledTimes(2);
});
