/** What only a phone can do. Each entry point hands in its own implementation. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  reminders: ReminderService;
  files: FileService;
  crashReporter: CrashReporter;
  openDateTimePicker(options: DateTimePickerOptions): void;
  /** Resolves to whether the camera may be used. */
  requestCameraPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Opens the dialler, and resolves when the member returns to the app. */
  placeCall(phone: string): Promise<void>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export type ReminderPermission = "granted" | "denied" | "undetermined";

export interface Reminder {
  /** The follow-up's id. */
  id: string;
  applicationId: string;
  dueAt: string;
  title: string;
  body: string;
}

export interface ReminderService {
  createChannel(name: string): Promise<void>;
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<void>;
  getScheduledReminders(): Promise<Reminder[]>;
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  /** Cancels the scheduled reminders and dismisses those on screen. */
  removeAllReminders(): Promise<void>;
  /** Reports taps, the one that launched the app included. Returns a function that stops it. */
  addTapListener(listener: (applicationId: string) => void): () => void;
  /** null where exact alarms need no setting. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface UploadRequest {
  uri: string;
  url: string;
  mimeType: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface FileService {
  getFileSize(uri: string): Promise<number>;
  readFirstBytes(uri: string, byteCount: number): Promise<Uint8Array>;
  /** Copies a file to a directory that the system never clears. */
  storePendingFile(uri: string, fileName: string): Promise<void>;
  getPendingFileUri(fileName: string): Promise<string>;
  deletePendingFile(fileName: string): Promise<void>;
  /** Posts the file as the multipart field `file`. Resolves for any HTTP status. */
  uploadFile(request: UploadRequest): Promise<{ status: number }>;
  appendFormFile(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
  openPdf(url: string): Promise<void>;
  shareFile(content: ArrayBuffer, fileName: string, mimeType: string): Promise<void>;
  /** Deletes the copies made by `openPdf`, `shareFile` and `uploadFile`. */
  clearViewedFiles(): Promise<void>;
  /** Deletes the copies made by the pickers and the image manipulator. */
  clearPickedFiles(): Promise<void>;
}

export interface CrashReporter {
  setMember(member: { id: string; orgId: string } | null): void;
  reportError(error: Error): void;
}

export interface DateTimePickerOptions {
  mode: "date" | "datetime";
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onSelect(date: Date): void;
}
