/** What only a phone can do. Each entry point passes its own implementations to `<App>`. */
import type { ComponentType } from "react";

export interface SecretStorage {
  readSecret(key: string): Promise<string | null>;
  writeSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export interface LocalFile {
  path: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface FileTransfer {
  path: string;
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface FileUpload extends FileTransfer {
  mime: string;
  fields: Record<string, string>;
  onProgress(sentBytes: number): void;
}

/** Paths are relative to the app's document directory, whose location changes on iOS. */
export interface FileStorage {
  /** Copies the file at `sourceUri` and returns its size in bytes. */
  importFile(sourceUri: string, path: string): Promise<number>;
  writeText(path: string, text: string): Promise<void>;
  readBase64(path: string): Promise<string>;
  /** Returns a URI for display, or null when the file does not exist. Never store it. */
  findUri(path: string): Promise<string | null>;
  /** Lists the files below a directory, recursively. */
  listFiles(directoryPath: string): Promise<LocalFile[]>;
  /** Deletes a file or a directory, if it exists. */
  deletePath(path: string): Promise<void>;
  /** Deletes the copies that the camera, the pickers, printing and sharing leave in the cache. */
  deleteTemporaryFiles(): Promise<void>;
  /** Sends the file as the multipart field `file`. Rejects only when no response arrives. */
  uploadFile(upload: FileUpload): Promise<{ status: number; body: string }>;
  /** Rejects, and leaves no file, unless the response is complete and successful. */
  downloadFile(download: FileTransfer): Promise<void>;
}

export interface SharedFile {
  path: string;
  name: string;
  mime: string;
}

export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  /** Shows the file in another app. Where none can be asked directly, it opens the share sheet. */
  openFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Printing {
  /** Renders `html` on A4 pages and returns the URI of a temporary PDF file. */
  printToPdf(html: string): Promise<string>;
}

export interface CrashReporting {
  setEnabled(isEnabled: boolean): Promise<void>;
  reportCrash(error: Error): void;
}

export interface Biometrics {
  /** Whether the device has biometrics or a passcode set up. */
  checkAvailability(): Promise<boolean>;
  authenticateUser(promptMessage: string): Promise<boolean>;
}

export interface AppSwitcher {
  /** Hides the app's content in Android's recent apps, which also blocks screenshots. */
  setThumbnailHidden(isHidden: boolean): Promise<void>;
}

export interface Accessibility {
  /** Whether VoiceOver or TalkBack is running. */
  checkScreenReader(): Promise<boolean>;
  /** Extends `defaultMs` to Android's "Time to take action" setting. */
  getRecommendedTimeout(defaultMs: number): Promise<number>;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  date: Date;
}

export interface Notifications {
  /** Replaces a scheduled notification with the same id. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
}

export interface BackgroundTasks {
  /** Must be called while the entry module loads: the system may start the app without a view. */
  registerPeriodicTask(task: () => Promise<void>): Promise<void>;
}

export interface DatePickerProps {
  mode: "date" | "time";
  label: string;
  /** In the device's time zone. */
  value: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export interface PdfViewProps {
  base64: string;
  onLoad(pageCount: number): void;
  onError(reason: "password" | "corrupt" | "viewerFailed"): void;
}

export interface DeviceServices {
  secretStorage: SecretStorage;
  fileStorage: FileStorage;
  sharing: Sharing;
  printing: Printing;
  crashReporting: CrashReporting;
  biometrics: Biometrics;
  appSwitcher: AppSwitcher;
  accessibility: Accessibility;
  notifications: Notifications;
  backgroundTasks: BackgroundTasks;
  /** Visible while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
}
