import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { setImmediate as flushPromises } from "node:timers/promises";

import { watchNetwork } from "@/services/device/network";

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

function startWatching(initialState) {
  const listener = jest.fn();
  const subscription = { remove: jest.fn() };
  getNetworkStateAsync.mockResolvedValue(initialState);
  addNetworkStateListener.mockReturnValue(subscription);
  const stopWatching = watchNetwork(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;
  return { listener, subscription, stopWatching, emitState };
}

test.each([
  [{ isConnected: false }, true],
  [{ isConnected: true }, false],
  [{}, false],
])("reports the initial state %j as isOffline %p", async (state, expectedIsOffline) => {
  const { listener } = startWatching(state);

  await flushPromises();

  expect(listener.mock.calls).toEqual([[expectedIsOffline]]);
});

test("reports online when the state cannot be read", async () => {
  const { listener } = startWatching(Promise.reject(new Error("Unavailable")));

  await flushPromises();

  expect(listener.mock.calls).toEqual([[false]]);
});

test("reports a lost connection", async () => {
  const { listener, emitState } = startWatching({ isConnected: true });
  await flushPromises();

  emitState({ isConnected: false });

  expect(listener).toHaveBeenLastCalledWith(true);
});

test("ignores an initial state that arrives after an event", async () => {
  const { listener, emitState } = startWatching({ isConnected: false });

  emitState({ isConnected: true });
  await flushPromises();

  expect(listener.mock.calls).toEqual([[false]]);
});

test("ignores an initial state that arrives after unsubscribing", async () => {
  const { listener, stopWatching } = startWatching({ isConnected: false });

  stopWatching();
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

test("removes the native subscription on unsubscribing", () => {
  const { subscription, stopWatching } = startWatching({});

  stopWatching();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
