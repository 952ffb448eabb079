import { mockNotifications, mockTaskManager } from '../fakes/fakeNotificationSystem';

jest.mock('expo-notifications', () => mockNotifications);
jest.mock('expo-task-manager', () => mockTaskManager);
