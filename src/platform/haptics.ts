import * as Haptics from "expo-haptics";
import { reportAs } from "@/offline/reportError";

/** A phone without a motor rejects; the feel of a tap is never worth an error. */
export const haptics = {
  select: (): void => void Haptics.selectionAsync().catch(reportAs("giving haptic feedback")),
  succeed: (): void =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(reportAs("giving haptic feedback")),
};
