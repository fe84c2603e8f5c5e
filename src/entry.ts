import "@/start";
import { defineBackgroundSync } from "@/data/backgroundSync";

// Not in a route: those load only when a screen mounts, and the system starts the task without one.
defineBackgroundSync();
