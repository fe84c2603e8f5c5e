export { createPause, type Pause } from "../pause";
