import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryView, Screen, SlabGap, TwoColumns } from "@/components/ui";
import { useAuthoredProgram } from "@/hooks/admin/useAuthoredProgram";
import { useWide } from "@/hooks/layout/useWide";
import { ConnectionNote } from "../shared/ConnectionNote";
import { AssignmentSection } from "./AssignmentSection";
import { ModuleSection } from "./ModuleSection";
import { ProgramSummary } from "./ProgramSummary";

export type ProgramBuilderProps = { programId: string };

export function ProgramBuilder({ programId }: ProgramBuilderProps): ReactElement {
  const { t } = useTranslation();
  const wide = useWide();
  return (
    <Screen title={t("admin.program.title")} back="/manage">
      <QueryView query={useAuthoredProgram(programId)}>
        {(authored) => (
          <>
            <ConnectionNote />
            <TwoColumns
              first={<ProgramSummary program={authored.program} />}
              second={
                <>
                  {!wide && <SlabGap />}
                  <ModuleSection authored={authored} />
                  <SlabGap />
                  <AssignmentSection authored={authored} />
                </>
              }
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
