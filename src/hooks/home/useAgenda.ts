import { agendaSchema } from "@/domain/schemas/catalog";
import { useApiQuery } from "../api/useApiQuery";

export type AgendaEntry = {
  id: string;
  kind: "due" | "starts";
  title: string;
  at: string;
  programId?: string;
  programTitle?: string;
  place?: string;
  description?: string;
};

/** Deadlines and events in one list, soonest first. */
export function useAgenda(): { entries: AgendaEntry[] | undefined; error: unknown } {
  const { data, error, errorUpdatedAt } = useApiQuery("GET /agenda", {}, { saved: agendaSchema });
  if (!data) return { entries: undefined, error };

  const entries: AgendaEntry[] = [
    ...data.assignments.map((assignment) => ({ ...assignment, kind: "due" as const, at: assignment.dueAt })),
    ...data.events.map((event) => ({ ...event, kind: "starts" as const, at: event.startsAt })),
  ];
  // The server drops past dates. Only a copy that could not be refreshed is judged by this device's clock.
  const current = error ? entries.filter(({ at }) => Date.parse(at) > errorUpdatedAt) : entries;
  return { entries: current.sort((a, b) => Date.parse(a.at) - Date.parse(b.at)), error };
}
