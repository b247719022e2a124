import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

/** Everything that the app needs from the phone. Each entry point passes one to `startApp`. */
export interface Device {
  platform: 'android' | 'ios';
  config: { apiUrl: string; appVersion: string };
  storage: KeyValueStorage;
  secureStore: SecureStore;
  crypto: Crypto;
  connectivity: Connectivity;
  appState: AppState;
  consentBrowser: ConsentBrowser;
  permissions: Permissions;
  files: Files;
  images: Images;
  picker: Picker;
  sharing: Sharing;
  inbox: Inbox;
  contacts: Contacts;
  backgroundTask: BackgroundTask;
  Camera: ComponentType<CameraProps>;
  DatePicker: ComponentType<DatePickerProps>;
  getLocale(): Locale;
  /** Opens an https:, tel: or mailto: URL in the app that handles it. */
  openUrl(url: string): Promise<void>;
  readClipboard(): Promise<string>;
  reportError(error: unknown): void;
}

export interface Locale {
  languageTag: string;
  /** ISO 3166-1 alpha-2. */
  region: string | null;
  /** ISO 4217. */
  currency: string | null;
  /** IANA name. */
  timeZone: string;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Crypto {
  /** A random UUID from a secure source. */
  createUuid(): string;
  /** SHA-256 of the UTF-8 bytes of `text`. base64url has no padding. */
  hashText(text: string, encoding: 'hex' | 'base64url'): Promise<string>;
}

export interface Connectivity {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppState {
  /** `listener` runs when the app enters or leaves the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface ConsentBrowser {
  redirectUri: string;
  /** Resolves with the redirect's query parameters, or null if the user closed the browser. */
  open(authorizationUrl: string): Promise<Record<string, string> | null>;
}

export type PermissionName = 'camera' | 'photos' | 'sms' | 'contacts';

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionStatus =
  'undetermined' | 'granted' | 'limited' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

/** A file outside the app's documents directory; the system can remove it at any time. */
export interface SourceFile {
  uri: string;
  mimeType: string;
}

export interface SourceImage extends SourceFile {
  width: number;
  height: number;
}

/** The documents directory. Records store file names, because its path changes with app updates. */
export interface Files {
  save(sourceUri: string, fileName: string): Promise<void>;
  download(url: string, headers: Record<string, string>, fileName: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  remove(fileName: string): Promise<void>;
  exists(fileName: string): Promise<boolean>;
  listFileNames(): Promise<string[]>;
  getFreeByteCount(): number;
  /** A URI that an image view or `Images` can open. */
  getUri(fileName: string): string;
  /** A digest of the file's content. */
  hash(fileName: string): Promise<string>;
  /** The value to append to a FormData to upload the file. */
  createUploadPart(fileName: string, mimeType: string): Promise<Blob>;
}

/** Applied in this order to the image as its EXIF orientation displays it. */
export interface ImageTransform {
  rotation?: 0 | 90 | 180 | 270;
  /** In pixels of the rotated image. */
  crop?: { x: number; y: number; width: number; height: number };
  resize?: { width: number; height: number };
}

export interface Images {
  /** The size as displayed, after EXIF orientation. Rejects if `uri` cannot be decoded. */
  getSize(uri: string): Promise<{ width: number; height: number }>;
  /** Writes an upright JPEG without metadata to a temporary file. */
  transform(uri: string, transform: ImageTransform): Promise<SourceImage>;
}

/** Each method resolves with an empty list if the user cancels. */
export interface Picker {
  pickImages(limit: number): Promise<SourceFile[]>;
  pickDocuments(): Promise<SourceFile[]>;
  /** The selection of a picker whose activity Android destroyed while it was open. */
  takePendingImages(): Promise<SourceFile[]>;
}

export interface Sharing {
  shareText(file: { name: string; mimeType: string; content: string }): Promise<void>;
  shareDownload(file: { name: string; mimeType: string; url: string }): Promise<void>;
  /** Files that other apps shared with Sliprow. They are returned until they are cleared. */
  getIncomingFiles(): Promise<SourceFile[]>;
  clearIncomingFiles(): void;
}

export interface InboxMessage {
  /** Grows in order of arrival. Android reuses the highest ids after their messages are deleted. */
  rowId: number;
  sender: string;
  body: string;
  /** Epoch milliseconds, by the phone's clock at the time. */
  receivedAt: number;
}

export interface InboxQuery {
  /** The lowest `receivedAt` to return. */
  since: number;
  /** Only messages with a higher `rowId` are returned. */
  afterRowId: number;
  limit: number;
}

/** Each method rejects without the SMS permission. */
export interface Inbox {
  /** Ordered by ascending `rowId`. */
  listMessages(query: InboxQuery): Promise<InboxMessage[]>;
  /** The last `limit` messages to arrive, ordered by descending `rowId`. */
  listLatestMessages(limit: number): Promise<InboxMessage[]>;
}

export interface PhoneContact {
  id: string;
  name: string;
  phones: string[];
  emails: string[];
}

export interface Contacts {
  listContacts(): Promise<PhoneContact[]>;
}

export interface BackgroundTask {
  /** Must be called while the bundle loads, because the task runs without a React tree. */
  define(run: () => Promise<void>): void;
  /** Schedules the task about every 15 minutes. */
  register(): Promise<void>;
}

export interface CameraHandle {
  takePhoto(): Promise<SourceImage>;
}

export interface CameraProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady(): void;
  onError(): void;
  style?: StyleProp<ViewStyle>;
}

/** Shown while mounted. Dates are ISO dates (YYYY-MM-DD). */
export interface DatePickerProps {
  value: string;
  maximumDate?: string;
  onChange(value: string): void;
  onDismiss(): void;
}
