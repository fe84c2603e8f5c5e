import type { StreamAddress } from "./types";

/** A video element cannot send the bearer header, so it gets a short-lived signed address. */
export const streamAddress: StreamAddress = async ({ api }, path) => {
  const { url } = await api.json<{ url: string }>("/media-links", { method: "POST", body: { path } });
  return { uri: url };
};
