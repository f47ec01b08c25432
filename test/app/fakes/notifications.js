export const AndroidImportance = { HIGH: 6 };

/** The system's side of expo-notifications. */
export const notificationSystem = {};

export const resetNotificationSystem = () =>
  Object.assign(notificationSystem, {
    permission: { granted: false, canAskAgain: true },
    promptResult: { granted: true, canAskAgain: true },
    pushToken: null,
    badgeCount: 0,
    requestsById: new Map(),
    lastResponse: null,
    responseListeners: new Set(),
  });

export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = async () => null;
export const getPermissionsAsync = async () => notificationSystem.permission;

export const requestPermissionsAsync = async () => {
  notificationSystem.permission = notificationSystem.promptResult;
  return notificationSystem.permission;
};

export const getDevicePushTokenAsync = async () => {
  if (!notificationSystem.pushToken) throw new Error("Default FirebaseApp is not initialized");
  return notificationSystem.pushToken;
};

export const addPushTokenListener = () => ({ remove: () => {} });

export const unregisterForNotificationsAsync = async () => {
  notificationSystem.pushToken = null;
};

export const setBadgeCountAsync = async (count) => {
  notificationSystem.badgeCount = count;
};

export const scheduleNotificationAsync = async (request) => {
  notificationSystem.requestsById.set(request.identifier, request);
};

export const getPresentedNotificationsAsync = async () =>
  [...notificationSystem.requestsById.values()].map((request) => ({ request }));

export const dismissNotificationAsync = async (id) => notificationSystem.requestsById.delete(id);
export const dismissAllNotificationsAsync = async () => notificationSystem.requestsById.clear();
export const getLastNotificationResponse = () => notificationSystem.lastResponse;

export const clearLastNotificationResponse = () => {
  notificationSystem.lastResponse = null;
};

export const addNotificationResponseReceivedListener = (listener) => {
  notificationSystem.responseListeners.add(listener);
  return { remove: () => notificationSystem.responseListeners.delete(listener) };
};

/** Simulates a tap on the banner of `request`. */
export const pressBanner = (request) => {
  const response = { notification: { request } };
  notificationSystem.lastResponse = response;
  notificationSystem.responseListeners.forEach((listener) => listener(response));
};
