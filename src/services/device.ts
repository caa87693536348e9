import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

// What the app needs from the phone. Failures reject with an AppError whose code is a
// DeviceErrorCode. A picker that the user cancels resolves to null or an empty array.

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface DeviceSettings {
  /** Returns language codes such as `hi`, most preferred first. */
  getPreferredLanguages(): string[];
  openAppSettings(): Promise<void>;
  setScreenAwake(isAwake: boolean): void;
}

/** A file in the app's own storage. `path` is relative, because iOS moves the app's container. */
export interface LocalFile {
  path: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export type ProgressListener = (fraction: number) => void;

export interface FileStore {
  /** Returns the address from which `Image` and the viewers load the file, or null if it is absent. */
  findUri(path: string): Promise<string | null>;
  /** Replaces the file at `path` only when the whole download has succeeded. */
  download(url: string, path: string, onProgress?: ProgressListener): Promise<void>;
  /** Removes a file, or a directory and its contents. A missing path is no error. */
  remove(path: string): Promise<void>;
  getDirectorySize(path: string): Promise<number>;
}

export type ImageSource = 'camera' | 'gallery';

export interface ImagePicker {
  /** Returns upright JPEG copies in `outputDirectory`, resized and without location metadata. */
  pickImages(options: {
    source: ImageSource;
    maxCount: number;
    outputDirectory: string;
  }): Promise<LocalFile[]>;
}

export interface DocumentPicker {
  /** Returns a copy in `outputDirectory`. */
  pickFile(options: {
    type: 'pdf' | 'video';
    maxBytes: number;
    outputDirectory: string;
  }): Promise<LocalFile | null>;
  /** Reads a .txt or .csv file as UTF-8. */
  pickTextFile(options: { maxBytes: number }): Promise<{ name: string; text: string } | null>;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** Shares `text` as a UTF-8 file. */
  shareFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface LocalNotifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  display(notification: LocalNotification): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also reports, once, the press that started or resumed the app. */
  onPress(listener: (data: LocalNotification['data']) => void): Unsubscribe;
}

/** Presents the platform's picker, in India Standard Time, while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: number;
  minimumValue?: number;
  colorScheme: 'light' | 'dark';
  locale: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(value: number): void;
  onCancel(): void;
}

export interface PdfViewProps {
  uri: string;
  /** One-based. */
  initialPage: number;
  style?: StyleProp<ViewStyle>;
  onPageChange(page: number, pageCount: number): void;
  onError(error: Error): void;
}

/** Renders `html` with scripts and navigation disabled. */
export interface HtmlViewProps {
  html: string;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

export interface VideoViewHandle {
  seek(positionSeconds: number): void;
}

/** Renders the picture only. The app draws the controls. */
export interface VideoViewProps {
  ref?: Ref<VideoViewHandle>;
  uri: string;
  isPaused: boolean;
  rate: number;
  style?: StyleProp<ViewStyle>;
  onLoad(durationSeconds: number): void;
  onProgress(positionSeconds: number): void;
  onBufferingChange(isBuffering: boolean): void;
  onEnd(): void;
  onError(error: Error): void;
}

export interface DeviceServices {
  storage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  deviceSettings: DeviceSettings;
  fileStore: FileStore;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  localNotifier: LocalNotifier;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
  HtmlView: ComponentType<HtmlViewProps>;
  VideoView: ComponentType<VideoViewProps>;
}
