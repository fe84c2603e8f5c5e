import { z } from "zod";
import { schoolIdentitySchema, type SchoolIdentity } from "@/domain/schemas/school";
import { observable, type Observable } from "@/offline/observable";
import { reportAs } from "@/offline/reportError";
import { decodeOrReport, encodeStored } from "@/offline/storedValue";
import { serverUrl } from "@/platform/http";
import { keyValueStore } from "@/platform/keyValueStore";
import { createApi } from "./api";
import { connection, wakeups } from "./device";

const KEY = `school/${serverUrl}`;
const savedSchema = z.object({ body: schoolIdentitySchema, etag: z.string().optional() });

const api = createApi(connection);
const identity = observable<SchoolIdentity | undefined>(undefined);
let etag: string | undefined;
let asked = 0;

/** Undefined until the device's copy or the server's first answer has been read. Nothing waits for either. */
export const schoolIdentity: Observable<SchoolIdentity | undefined> = identity;

function show(saved: z.infer<typeof savedSchema>): void {
  etag = saved.etag;
  identity.set(saved.body);
}

async function showSaved(): Promise<void> {
  const saved = decodeOrReport(await keyValueStore.get(KEY), savedSchema, "reading the school's identity");
  if (saved) show(saved);
}

async function ask(): Promise<void> {
  const turn = (asked += 1);
  const answer = await api.callIfChanged("GET /school", etag);
  if (!answer || turn !== asked) return;
  show(answer);
  await keyValueStore.set(KEY, encodeStored(answer));
}

export const refreshSchool = (): Promise<void> => ask().catch(reportAs("asking for the school's identity"));

/** Call once, when the app starts. */
export function watchSchool(): void {
  wakeups.subscribe(() => void refreshSchool());
  void showSaved().catch(reportAs("reading the school's identity")).then(refreshSchool);
}
