import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export interface Haptics {
  playFeedback: (type: 'success' | 'error') => void;
}

const FEEDBACK_TYPES = { success: NotificationFeedbackType.Success, error: NotificationFeedbackType.Error };

export const deviceHaptics: Haptics = {
  playFeedback(type) {
    // A tablet may have no vibration motor. The screen gives the same feedback.
    notificationAsync(FEEDBACK_TYPES[type]).catch(() => undefined);
  },
};
