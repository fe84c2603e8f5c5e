import type { StreamAddress } from "./types";

export const streamAddress: StreamAddress = async ({ serverUrl, token }, path) => ({
  uri: `${serverUrl}/media/${path}`,
  headers: { Authorization: `Bearer ${token}` },
});
