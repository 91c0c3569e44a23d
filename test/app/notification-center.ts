// Stands in for the operating system behind expo-notifications.

function createInitialState() {
  return {
    permission: "undetermined",
    /** What the user answers to the permission prompt. */
    promptAnswer: "granted",
    androidChannel: null as { importance: number } | null,
    scheduled: [] as any[],
    lastResponse: null as object | null,
    responseListeners: new Set<(response: object) => void>(),
  };
}

export const notificationCenter = createInitialState();

beforeEach(() => {
  Object.assign(notificationCenter, createInitialState());
});

export function tapNotification(request: object) {
  const response = { notification: { request } };
  notificationCenter.lastResponse = response;
  notificationCenter.responseListeners.forEach((listener) => listener(response));
}

export const notificationsMock = {
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  PermissionStatus: { GRANTED: "granted" },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: () => {},
  getPermissionsAsync: async () => ({ status: notificationCenter.permission }),
  async requestPermissionsAsync() {
    if (notificationCenter.permission === "undetermined") {
      notificationCenter.permission = notificationCenter.promptAnswer;
    }
  },
  getNotificationChannelAsync: async () => notificationCenter.androidChannel,
  async setNotificationChannelAsync(_channelId: string, channel: { importance: number }) {
    notificationCenter.androidChannel ??= channel;
  },
  scheduleNotificationAsync: jest.fn(async (request) => notificationCenter.scheduled.push(request)),
  async cancelAllScheduledNotificationsAsync() {
    notificationCenter.scheduled = [];
  },
  getLastNotificationResponse: () => notificationCenter.lastResponse,
  clearLastNotificationResponse() {
    notificationCenter.lastResponse = null;
  },
  addNotificationResponseReceivedListener(listener: (response: object) => void) {
    notificationCenter.responseListeners.add(listener);
    return { remove: () => notificationCenter.responseListeners.delete(listener) };
  },
};

jest.doMock("expo-notifications", () => notificationsMock);
