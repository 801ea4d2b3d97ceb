/** A WebSocket that stays connecting until the test drives it. */
export class FakeSocket {
  readyState = 0;
  sentMessages: string[] = [];
  onopen?: (event) => void;
  onmessage?: (event) => void;
  onclose?: (event) => void;
  private listeners: { type: string; listener: (event) => void }[] = [];

  constructor(readonly url: string) {}

  addEventListener(type: string, listener: (event) => void) {
    this.listeners.push({ type, listener });
  }

  send(message: string) {
    this.sentMessages.push(message);
  }

  close() {
    this.readyState = 3;
  }

  emitOpen() {
    this.readyState = 1;
    this.emit("open", {});
  }

  emitMessage(message: object) {
    this.emit("message", { data: JSON.stringify(message) });
  }

  emitClose(code = 1006) {
    this.close();
    this.emit("close", { code });
  }

  private emit(type: string, event: object) {
    this[`on${type}`]?.(event);
    this.listeners
      .filter((entry) => entry.type === type)
      .forEach(({ listener }) => listener(event));
  }
}
