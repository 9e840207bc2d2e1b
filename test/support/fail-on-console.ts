import { format } from "node:util";

// A test that expects a console message replaces the method with its own `jest.spyOn` mock.
const consoleMessages = [];

for (const method of ["error", "warn"]) {
  console[method] = (...values) => consoleMessages.push(`console.${method}: ${format(...values)}`);
}

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(messages.join("\n\n"));
});
