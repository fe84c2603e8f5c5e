import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { z } from "zod";
import { limits } from "@/domain/limits";
import { emailSchema } from "@/domain/schemas/accounts";
import type {
  EnrollmentTotals,
  Organisation,
  Person,
  PersonChange,
  PersonRecord,
} from "@/domain/schemas/administration";
import type { AuditEntry } from "@/domain/schemas/audit";
import { paragraphs } from "@/domain/schemas/fields";
import { useApiList } from "../api/useApiList";
import { useApiQuery } from "../api/useApiQuery";
import { useSession } from "../useSession";
import { useAdminActions } from "./useAdminActions";
import { useSearchWords, whileTyping, type SearchedList } from "./useAdminReads";
import { useAdminWrite } from "./useAdminWrite";
import { useEditor, type Editor } from "./useEditor";

export function usePeopleSearch(role: Person["role"] | undefined): SearchedList<Person> {
  const { q, ...field } = useSearchWords();
  return { ...field, query: useApiList("GET /admin/users", { query: { q, role } }, whileTyping) };
}

export function usePerson(id: string): UseQueryResult<PersonRecord> {
  return useApiQuery("GET /admin/users/{id}", { params: { id } });
}

export function useAudit(): UseInfiniteQueryResult<AuditEntry[]> {
  return useApiList("GET /admin/audit", {});
}

export function useEnrollmentTotals(id: string, organisation: string | undefined): EnrollmentTotals | undefined {
  return useApiQuery("GET /admin/programs/{id}/totals", { params: { id }, query: { organisation } }).data;
}

/** All of them, as far as their pages have come. */
export function useOrganisations(): Organisation[] {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useApiList("GET /admin/organisations", {
    query: { limit: 200 },
  });
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return data ?? [];
}

export type PersonActions = { change(change: PersonChange): Promise<Person>; remove(): Promise<void> };

/** An administrator who changes her own account sees that at once. */
export function usePersonActions(id: string): PersonActions {
  const { userId, profile } = useSession();
  const write = useAdminWrite();
  const { remove } = useAdminActions();
  const refreshOwn = (): void => void (id === userId && profile.refresh());
  return {
    change: (body) => write((api) => api.call("PATCH /admin/users/{id}", { params: { id }, body })).finally(refreshOwn),
    remove: () => remove("users", id).then(refreshOwn),
  };
}

const detailsSchema = z.object({
  email: emailSchema,
  displayName: paragraphs(limits.nameChars),
  organisation: paragraphs(limits.titleChars),
});
type Details = z.infer<typeof detailsSchema>;

/** It sends only what was changed here, and a name is never emptied. Without a person, it adds one. */
export function usePersonEditor(person: Person | undefined, onSaved: (person: Person) => void): Editor<Details> {
  const { email = "", displayName = "", organisation = "" } = person ?? {};
  const { change } = usePersonActions(person?.id ?? "");
  const editor: Editor<Details> = useEditor<Details, Details, Person>({
    draftKey: `person/${person?.id ?? "new"}`,
    schema: detailsSchema,
    opened: { values: { email, displayName, organisation }, version: undefined },
    send(api, typed) {
      const changed = (field: keyof Details): string | undefined =>
        typed[field] === editor.form.formState.defaultValues?.[field] ? undefined : typed[field];
      const details = { displayName: changed("displayName") || undefined, organisation: changed("organisation") };
      if (person) return change({ ...details, email: changed("email") });
      return api.call("POST /admin/users", { body: { ...details, email: typed.email } });
    },
    onSaved,
  });
  return editor;
}
