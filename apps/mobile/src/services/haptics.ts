import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import type { Haptics } from "./Services";

function playFeedback(type: NotificationFeedbackType): void {
  // A device without a vibration motor may reject; the screen shows the same outcome.
  notificationAsync(type).catch(() => undefined);
}

export const haptics: Haptics = {
  signalSuccess: () => playFeedback(NotificationFeedbackType.Success),
  signalRefusal: () => playFeedback(NotificationFeedbackType.Error)
};
