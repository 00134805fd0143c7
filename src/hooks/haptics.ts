import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

/** `selection` for a choice, `success` once the platform accepts, `error` when it refuses. */
export const haptics = {
  selection: (): void => void selectionAsync(),
  success: (): void => void notificationAsync(NotificationFeedbackType.Success),
  error: (): void => void notificationAsync(NotificationFeedbackType.Error),
};
