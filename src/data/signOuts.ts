import { z } from "zod";
import { tokenSchema } from "@/domain/schemas/accounts";
import { ServerError } from "@/offline/connection";
import { decodeOrReport, encodeStored } from "@/offline/storedValue";
import { keyValueStore } from "@/platform/keyValueStore";
import { secretNamed } from "@/platform/secret";
import { createApi } from "./api";
import { connection } from "./device";

const KEY = "pal.signed-out";
/** The tokens of sessions that have ended here, and that the server has yet to hear of. */
const waiting = secretNamed(KEY);

async function readWaiting(): Promise<string[]> {
  return decodeOrReport(await waiting.read(), z.array(tokenSchema), "reading ended sessions") ?? [];
}

function changeWaiting(change: (tokens: string[]) => string[]): Promise<void> {
  return keyValueStore.exclusive(KEY, async () => {
    const tokens = change(await readWaiting());
    await (tokens.length > 0 ? waiting.write(encodeStored(tokens)) : waiting.clear());
  });
}

export const queueSignOut = (token: string): Promise<void> => changeWaiting((tokens) => [...tokens, token]);

export async function endOnServer(token: string): Promise<void> {
  try {
    await createApi(connection, { token, onRejected() {} }).call("POST /auth/sign-out");
  } catch (error) {
    if (!(error instanceof ServerError && error.status === 401)) throw error;
  }
  await changeWaiting((tokens) => tokens.filter((other) => other !== token));
}

export async function sendQueuedSignOuts(): Promise<void> {
  for (const token of await readWaiting()) await endOnServer(token);
}
