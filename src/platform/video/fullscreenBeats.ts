import { observable } from "@/offline/observable";

/**
 * Android shows fullscreen video in an activity of its own, and React Native then takes the app to be in the
 * background and stops its timers. This rises at each time update for as long as such a video plays.
 */
export const fullscreenBeats = observable(0);
