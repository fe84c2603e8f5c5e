import type { ReactElement } from "react";
import { QueryView, Screen } from "@/components/ui";
import type { AuthoredProgram } from "@/domain/schemas/authoring";
import { useFreshProgram } from "@/hooks/admin/useAuthoredProgram";

export type WithProgramProps = {
  programId: string;
  title: string;
  children: (authored: AuthoredProgram) => ReactElement;
};

/** Stands in for an editing screen until the program has been read anew. */
export function WithProgram({ programId, title, children }: WithProgramProps): ReactElement {
  const query = useFreshProgram(programId);
  if (query.data) return children(query.data);
  return (
    <Screen title={title} back={`/manage/program/${programId}`}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
