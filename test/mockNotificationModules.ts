jest.mock(
  'expo-notifications',
  () => jest.requireActual('./fakes/fakeNotificationSystem').fakeNotifications,
);
jest.mock(
  'expo-task-manager',
  () => jest.requireActual('./fakes/fakeNotificationSystem').fakeTaskManager,
);
