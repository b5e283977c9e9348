import { DeviceEventEmitter } from "react-native";
import NativeWebSocketModule from "react-native/Libraries/WebSocket/NativeWebSocketModule";
import WebSocket from "react-native/Libraries/WebSocket/WebSocket";
import { nativeSocket } from "@/lib/platform/native/socket";

jest.mock("react-native/Libraries/WebSocket/NativeWebSocketModule", () => ({
  __esModule: true,
  default: {
    connect: jest.fn(),
    send: jest.fn(),
    close: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
}));

beforeEach(() => jest.clearAllMocks());

/** Opens a socket on React Native's own WebSocket class, with only its native module mocked. */
function openSocket() {
  globalThis.WebSocket = WebSocket;
  const listener = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const socket = nativeSocket.openSocket("wss://api.test/live", listener);
  const id = NativeWebSocketModule.connect.mock.lastCall[3];
  const emitEvent = (name, fields = {}) => DeviceEventEmitter.emit(name, { id, ...fields });
  return { socket, listener, emitEvent };
}

test("sent text reaches the native module", () => {
  const { socket, emitEvent } = openSocket();
  emitEvent("websocketOpen");

  socket.send("subscription");

  expect(NativeWebSocketModule.send.mock.lastCall[0]).toBe("subscription");
});

test("received text reaches the listener", () => {
  const { listener, emitEvent } = openSocket();

  emitEvent("websocketMessage", { type: "text", data: "account" });

  expect(listener.onMessage).toHaveBeenCalledWith("account");
});

test.each([
  [["websocketFailed"]],
  [["websocketOpen", "websocketClosed"]],
  [["websocketOpen", "websocketFailed", "websocketClosed"]],
])("the events %j are reported as one disconnect", (eventNames) => {
  const { listener, emitEvent } = openSocket();

  for (const name of eventNames) emitEvent(name);

  expect(listener.onClose).toHaveBeenCalledTimes(1);
});

test("the app's own close is not reported as a disconnect", () => {
  const { socket, listener, emitEvent } = openSocket();
  emitEvent("websocketOpen");

  socket.close();
  emitEvent("websocketClosed");

  expect(listener.onClose).not.toHaveBeenCalled();
});

test("a socket closed during its handshake is closed again once it opens", () => {
  const { socket, emitEvent } = openSocket();

  socket.close();
  emitEvent("websocketOpen");

  expect(NativeWebSocketModule.close).toHaveBeenCalledTimes(2);
});
