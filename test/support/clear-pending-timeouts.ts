// A timeout that is pending after a test file, such as a toast's, prevents Jest from exiting.
const nodeSetTimeout = setTimeout;
const nodeClearTimeout = clearTimeout;
const timeouts = [];

globalThis.setTimeout = (...parameters) => {
  const timeout = nodeSetTimeout(...parameters);
  timeouts.push(timeout);
  return timeout;
};

afterAll(() => timeouts.forEach((timeout) => nodeClearTimeout(timeout)));
