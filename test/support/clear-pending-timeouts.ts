// The app's timeouts, such as a toast's, can outlast a test file and keep Jest from exiting.
const nodeSetTimeout = setTimeout;
const nodeClearTimeout = clearTimeout;
const timeouts = [];

globalThis.setTimeout = (...parameters) => {
  const timeout = nodeSetTimeout(...parameters);
  timeouts.push(timeout);
  return timeout;
};

afterAll(() => timeouts.forEach((timeout) => nodeClearTimeout(timeout)));
