import { createFakeSocket } from "@/dev/fakes/socket";
import { MAX_BACKOFF_DELAY_MS } from "@/lib/sync/backoff";
import { openLiveConnection } from "@/lib/sync/live-connection";

const SUBSCRIPTION = { token: "secret", topics: ["rating:place:a"] };

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.restoreAllMocks());

function openConnection() {
  const socket = createFakeSocket();
  const connection = openLiveConnection(socket, "https://api.test", jest.fn());
  connection.setSubscription(SUBSCRIPTION);
  return { connection, serverEnds: socket.connections };
}

test("the token is sent in a message and not in the URL", () => {
  const { serverEnds } = openConnection();

  serverEnds[0].accept();

  expect(serverEnds[0]).toMatchObject({
    url: "wss://api.test/live",
    receivedMessages: [JSON.stringify(SUBSCRIPTION)],
  });
});

test("the subscription is sent again after a reconnection", () => {
  const { serverEnds } = openConnection();
  serverEnds[0].close();

  jest.advanceTimersToNextTimer();
  serverEnds[1].accept();

  expect(serverEnds[1].receivedMessages).toEqual([JSON.stringify(SUBSCRIPTION)]);
});

test("the delay grows while the server closes each socket at once", () => {
  jest.spyOn(Math, "random").mockReturnValue(1);
  const { serverEnds } = openConnection();

  const reconnectTimesMs = [0, 1, 2].map((index) => {
    serverEnds[index].accept();
    serverEnds[index].close();
    jest.advanceTimersToNextTimer();
    return Date.now();
  });

  expect(reconnectTimesMs).toEqual([2_000, 6_000, 14_000]);
});

test("closing cancels a pending reconnection", () => {
  const { connection, serverEnds } = openConnection();
  serverEnds[0].close();

  connection.close();
  jest.advanceTimersByTime(MAX_BACKOFF_DELAY_MS);

  expect(serverEnds).toHaveLength(1);
});
