import type {
  DeviceServices,
  FileService,
  Reminder,
  ReminderService,
  UploadRequest,
} from "@/lib/device/types";

export function createFakeDevice() {
  const secureItems = new Map<string, string>();
  return {
    secureStorage: {
      getItem: jest.fn(async (key: string) => secureItems.get(key) ?? null),
      setItem: jest.fn(async (key: string, value: string) => void secureItems.set(key, value)),
      deleteItem: jest.fn(async (key: string) => void secureItems.delete(key)),
    },
    reminders: createFakeReminders(),
    files: createFakeFiles(),
    crashReporter: { setMember: jest.fn(), reportError: jest.fn() },
    openDateTimePicker: jest.fn(),
    requestCameraPermission: jest.fn(),
    openSettings: jest.fn(),
    placeCall: jest.fn(),
  } satisfies DeviceServices;
}

export function createFakeReminders() {
  const reminders = new Map<string, Reminder>();
  return {
    createChannel: jest.fn(),
    getPermission: jest.fn(),
    requestPermission: jest.fn(),
    getScheduledReminders: async () => [...reminders.values()],
    scheduleReminder: jest.fn(
      async (reminder: Reminder) => void reminders.set(reminder.id, reminder),
    ),
    cancelReminder: jest.fn(async (id: string) => void reminders.delete(id)),
    removeAllReminders: jest.fn(async () => reminders.clear()),
    addTapListener: jest.fn(),
    openExactAlarmSettings: null,
  } satisfies ReminderService;
}

export function createFakeFiles() {
  return {
    getFileSize: jest.fn(),
    readFirstBytes: jest.fn(),
    storePendingFile: jest.fn(),
    getPendingFileUri: async (fileName: string) => `file:///pending/${fileName}`,
    deletePendingFile: jest.fn(),
    uploadFile: jest.fn(async (_request: UploadRequest) => ({ status: 204 })),
    appendFormFile: jest.fn(),
    openPdf: jest.fn(),
    shareFile: jest.fn(),
    clearViewedFiles: jest.fn(),
    clearPickedFiles: jest.fn(),
  } satisfies FileService;
}
