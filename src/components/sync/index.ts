export * from "./PendingMark";
export * from "./SyncStatusCard";
