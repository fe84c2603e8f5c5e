import type { StreamAddress } from "./types";

/** A video element cannot send the bearer header, so it gets a short-lived signed address. */
export const streamAddress: StreamAddress = async ({ api }, path) => {
  const { url } = await api.call("POST /media-links", { body: { path } });
  return { uri: url };
};
