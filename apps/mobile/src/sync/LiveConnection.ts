import type { Credentials } from "@/api/client";
import type { Services } from "@/services/types";

import { Backoff } from "./Backoff";

const UNAUTHORIZED_CLOSE_CODE = 4401;
const KEEPALIVE_INTERVAL_MS = 30_000;

interface LiveConnectionListener {
  /** Also called on connecting, since events were missed while there was no connection. */
  onLeagueChanged(): void;
  onLiveChange(isLive: boolean): void;
  /** The connection dropped or could not be made. A new attempt is scheduled. */
  onFailure(): void;
}

/** Keeps the `/events` WebSocket open between `connect` and `disconnect`. */
export class LiveConnection {
  private socket: WebSocket | null = null;
  private keepaliveTimer: ReturnType<typeof setInterval> | undefined;
  private readonly backoff: Backoff;

  constructor(
    private readonly services: Pick<Services, "config" | "openSocket" | "getRandomUint32">,
    private readonly credentials: Credentials,
    private readonly listener: LiveConnectionListener,
  ) {
    this.backoff = new Backoff(() => services.getRandomUint32());
  }

  connect(): void {
    if (this.socket) return;
    this.backoff.cancel();
    const url = `${this.services.config.apiUrl.replace(/^http/, "ws")}/events`;
    const socket = this.services.openSocket(url);
    this.socket = socket;
    socket.onopen = () => {
      this.credentials
        .getToken()
        .then((token) => socket.send(JSON.stringify({ token })))
        .catch(() => socket.close());
    };
    socket.onmessage = (event) => {
      const message = JSON.parse(String(event.data)) as { type: string };
      if (message.type === "ready") {
        this.backoff.reset();
        // A half-open connection closes only once a write to it fails. The server ignores the text.
        this.keepaliveTimer = setInterval(() => socket.send("{}"), KEEPALIVE_INTERVAL_MS);
        this.listener.onLiveChange(true);
      }
      this.listener.onLeagueChanged();
    };
    socket.onclose = (event) => {
      clearInterval(this.keepaliveTimer);
      this.socket = null;
      this.listener.onLiveChange(false);
      if (event.code === UNAUTHORIZED_CLOSE_CODE) {
        this.credentials.onUnauthorized();
        return;
      }
      this.backoff.schedule(() => this.connect());
      this.listener.onFailure();
    };
  }

  disconnect(): void {
    clearInterval(this.keepaliveTimer);
    this.backoff.reset();
    const { socket } = this;
    if (!socket) return;
    this.socket = null;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    this.listener.onLiveChange(false);
  }
}
