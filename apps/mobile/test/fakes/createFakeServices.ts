import { randomUUID } from "node:crypto";

import type { ImagePickResult, KeyValueStorage, PickedDocument, Services } from "@/services/types";

import { FakeDateTimeInput } from "./FakeDateTimeInput";
import { FakeSocket } from "./FakeSocket";
import { createFakeFileStore, createFakeStorage, createFakeTokenStore } from "./fakeStorage";
import { createFakeNotifications } from "../../dev/fakeNotifications";
import { createFakePushSender } from "../../dev/fakePushSender";

function createEventSource<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    listeners,
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** Stands still until a test moves it. */
function createFakeClock() {
  const clock = {
    timeMs: Date.parse("2026-06-12T19:00:00.000Z"),
    advance(durationMs: number) {
      clock.timeMs += durationMs;
    },
  };
  return clock;
}

/** xorshift32 with a fixed seed. */
function createSeededRandomSource() {
  let state = 0x9e3779b9;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return state >>> 0;
  };
}

function createFakeImagePicker() {
  const picker = {
    result: {
      status: "picked",
      images: [{ uri: "file:///cache/photo.jpg", width: 2048, height: 1536 }],
    } as ImagePickResult,
    pickImages: async () => picker.result,
  };
  return picker;
}

function createFakeDocumentPicker() {
  const picker = {
    document: null as PickedDocument | null,
    pickDocument: async () => picker.document,
    setTextFile(name: string, content: string) {
      const bytes = new Uint8Array(Buffer.from(content));
      picker.document = { name, sizeBytes: bytes.length, readBytes: async () => bytes };
    },
  };
  return picker;
}

function createFakeSharing() {
  const sharing = {
    sharedTexts: [] as string[],
    sharedFiles: [] as { name: string; mimeType: string; content: string }[],
    sharedViewFileNames: [] as string[],
    copiedTexts: [] as string[],
    shareText: async (message) => void sharing.sharedTexts.push(message),
    shareTextFile: async (file) => void sharing.sharedFiles.push(file),
    shareView: async (_view, fileName) => void sharing.sharedViewFileNames.push(fileName),
    copyText: async (text) => void sharing.copiedTexts.push(text),
  };
  return sharing;
}

function createFakeHaptics() {
  const playedPatterns: string[] = [];
  return { playedPatterns, play: (pattern) => void playedPatterns.push(pattern) };
}

function createFakeScreenLock() {
  const screenLock = {
    holderCount: 0,
    keepAwake() {
      screenLock.holderCount += 1;
      return () => {
        screenLock.holderCount -= 1;
      };
    },
  };
  return screenLock;
}

/** Every request fails as it does with no network, unless `overrides` supplies `fetch`. */
export function createFakeServices(overrides: Partial<Services> = {}) {
  const clock = createFakeClock();
  const storages = new Map<string, KeyValueStorage>();
  const sockets: FakeSocket[] = [];
  const fakes = {
    config: { apiUrl: "https://api.test", publicUrl: "https://palmares.test", version: "1.0.0" },
    clock,
    storages,
    sockets,
    openStorage(scope: string) {
      if (!storages.has(scope)) storages.set(scope, createFakeStorage());
      return storages.get(scope)!;
    },
    tokenStore: createFakeTokenStore(),
    fetch: (() => Promise.reject(new TypeError("Network request failed"))) as typeof fetch,
    openSocket(url: string) {
      const socket = new FakeSocket(url);
      sockets.push(socket);
      return socket as unknown as WebSocket;
    },
    network: createEventSource<boolean>(),
    lifecycle: createEventSource<boolean>(),
    getTime: () => clock.timeMs,
    createId: (): string => randomUUID(),
    getRandomUint32: createSeededRandomSource(),
    getLanguageTags: () => ["en-US"],
    openSystemSettings: jest.fn(async () => {}),
    files: createFakeFileStore(),
    imagePicker: createFakeImagePicker(),
    documentPicker: createFakeDocumentPicker(),
    sharing: createFakeSharing(),
    notifications: createFakeNotifications(),
    pushSender: createFakePushSender(),
    haptics: createFakeHaptics(),
    motionSensor: {
      ...createEventSource<{ x: number; y: number; z: number }>(),
      isAvailable: async () => true,
    },
    screenLock: createFakeScreenLock(),
    DateTimeInput: FakeDateTimeInput,
  };
  return Object.assign(fakes, overrides) satisfies Services as typeof fakes;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
