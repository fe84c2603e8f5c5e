export { createDownloads as createDeviceDownloads } from "@/offline/packages";
