import * as Haptics from "expo-haptics";

/** A phone without a motor rejects; the feel of a tap is never worth an error. */
export const haptics = {
  select: (): void => void Haptics.selectionAsync().catch(String),
  succeed: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(String),
};
