import { useQuery } from "@tanstack/react-query";
import { z } from "zod";
import { reportAs } from "@/offline/reportError";
import { decodeOrReport, encodeStored } from "@/offline/storedValue";
import { useSession } from "../useSession";

const KEY = "player-choices";

export const SPEEDS = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2];

const choicesSchema = z.object({
  speed: z.number().min(0.25).max(2).default(1),
  captionsOn: z.boolean().default(false),
  /** Stays when captions are turned off, for the transcript. */
  language: z.string().optional(),
});
export type PlayerChoices = z.infer<typeof choicesSchema>;

export type ChangeChoices = (changed: Partial<PlayerChoices>) => void;

/** What she last chose in a lecture on this device. Absent until it is read. */
export function usePlayerChoices(): [PlayerChoices | undefined, ChangeChoices] {
  const { store, queries } = useSession();
  const { data } = useQuery({
    queryKey: [KEY],
    async queryFn() {
      const text = await store.get(KEY).catch(reportAs("reading the player's choices"));
      return decodeOrReport(text ?? null, choicesSchema, "reading the player's choices") ?? choicesSchema.parse({});
    },
    staleTime: "static",
  });

  function change(changed: Partial<PlayerChoices>): void {
    // A browser's own menus can set any speed.
    const { data: choices } = choicesSchema.safeParse({ ...queries.getQueryData<PlayerChoices>([KEY]), ...changed });
    if (!choices) return;
    queries.setQueryData([KEY], choices);
    store.set(KEY, encodeStored(choices)).catch(reportAs("storing the player's choices"));
  }

  return [data, change];
}
