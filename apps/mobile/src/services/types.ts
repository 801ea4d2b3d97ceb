import type { ComponentType, RefObject } from "react";
import type { View } from "react-native";

export type Unsubscribe = () => void;

export interface AppConfig {
  /** The server's origin, with no trailing slash. */
  apiUrl: string;
  /** The origin of invitation links. */
  publicUrl: string;
  version: string;
}

export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  clearAll(): void;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface NetworkMonitor {
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** Files under the app's document directory. Every `path` is relative to that directory. */
export interface FileStore {
  importFile(sourceUri: string, path: string): Promise<void>;
  download(url: string, headers: Record<string, string>, path: string): Promise<void>;
  getUri(path: string): string;
  /** The file as a multipart form part. */
  getBlob(path: string): Promise<Blob>;
  /** Does nothing if the file is missing. */
  remove(path: string): void;
}

export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

export type ImagePickResult =
  { status: "picked"; images: PickedImage[] } | { status: "cancelled" } | { status: "denied" };

export interface ImagePicker {
  /** Returns JPEG files in the cache directory whose longer edge is at most `maxEdgePx`. */
  pickImages(options: {
    source: "camera" | "library";
    maxCount: number;
    maxEdgePx: number;
  }): Promise<ImagePickResult>;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface Sharing {
  shareText(message: string): Promise<void>;
  shareTextFile(file: { name: string; mimeType: string; content: string }): Promise<void>;
  /** Captures the view as a PNG file and shares it. */
  shareView(view: RefObject<View | null>, fileName: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface NotificationMessage {
  title: string;
  body: string;
  /** The route that a tap on the notification opens. */
  url?: string;
}

export type PermissionStatus = "granted" | "denied" | "undetermined";

export interface LocalNotifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Replaces any scheduled notification with the same `id`. */
  schedule(id: string, message: NotificationMessage, fireAtMs: number): Promise<void>;
  cancel(id: string): Promise<void>;
  subscribeToTaps(listener: (url: string) => void): Unsubscribe;
}

export interface PushSender {
  /** `token` addresses this device. With no push vendor it is the signed-in user's id. */
  register(token: string): Promise<void>;
  send(userId: string, message: NotificationMessage): Promise<void>;
}

export interface Haptics {
  play(pattern: "selection" | "impact" | "success" | "alert"): void;
}

export interface MotionSensor {
  isAvailable(): Promise<boolean>;
  /** Acceleration in g, gravity included. */
  subscribe(listener: (acceleration: { x: number; y: number; z: number }) => void): Unsubscribe;
}

export interface ScreenLock {
  /** Keeps the screen awake until the returned function is called. */
  keepAwake(): Unsubscribe;
}

export interface DateTimeInputProps {
  mode: "date" | "datetime";
  value: Date;
  maximumDate?: Date;
  locale: string;
  accessibilityLabel: string;
  onChange(value: Date): void;
}

/** Everything that the app takes from its platform. An entry point passes it to `registerApp`. */
export interface Services {
  config: AppConfig;
  openStorage(scope: string): KeyValueStorage;
  tokenStore: TokenStore;
  fetch: typeof fetch;
  openSocket(url: string): WebSocket;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
  createId(): string;
  /** A uniformly distributed unsigned 32-bit integer. */
  getRandomUint32(): number;
  /** The user's preferred language tags, most preferred first. */
  getLanguageTags(): string[];
  openSystemSettings(): Promise<void>;
  files: FileStore;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  sharing: Sharing;
  notifications: LocalNotifications;
  pushSender: PushSender;
  haptics: Haptics;
  motionSensor: MotionSensor;
  screenLock: ScreenLock;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
