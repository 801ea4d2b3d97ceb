import { format } from "node:util";

// Collected instead of thrown, because React and promise handlers would swallow the exception.
const errorMessages = [];

console.error = (...args) => {
  errorMessages.push(format(...args));
};

afterEach(() => {
  const messages = errorMessages.splice(0);
  if (messages.length > 0) throw new Error(`console.error was called:\n${messages.join("\n\n")}`);
});
