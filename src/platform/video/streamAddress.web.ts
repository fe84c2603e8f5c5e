import type { StreamAddress } from "./types";

/** A video element cannot send the bearer header, so it gets a short-lived signed address. */
export const streamAddress: StreamAddress = async ({ link }, path) => {
  const { url } = await link.json<{ url: string }>("/media-links", { method: "POST", body: { path } });
  return { uri: url };
};
