import type { TFunction } from "i18next";
import { use, useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, Card, Column, RestoredDraft, Text } from "@/components/ui";
import { FormScrollContext } from "@/components/ui/FormScrollView";
import type { Clash } from "@/domain/mergeEdits";
import { levelSchema } from "@/domain/schemas/fields";
import { useProgramWithId } from "@/hooks/admin/useAdminReads";
import type { EditorState } from "@/hooks/admin/useEditor";
import { formatDateTime } from "@/i18n/format";

const LABELS = {
  title: "admin.fields.title",
  description: "admin.program.description",
  outcomes: "admin.program.outcomes",
  hours: "admin.program.hours",
  level: "admin.program.level",
  body: "admin.conflict.body",
  passPercent: "admin.quiz.passPercent",
  maxAttempts: "admin.quiz.maxAttempts",
  dueAt: "admin.assignments.due",
  startsAt: "admin.events.starts",
  programId: "admin.program.title",
  place: "school.events.place",
  name: "school.settings.name",
  language: "school.settings.language",
  timeZone: "school.settings.timeZone",
  contact: "school.settings.contact",
  privacyUrl: "school.privacy",
  accessibilityUrl: "school.accessibility",
  signatory: "school.settings.signatory",
  signatoryTitle: "school.settings.signatoryTitle",
  domains: "school.settings.domains",
} as const;

function wordsFor(t: TFunction, { field, theirs }: Clash): string {
  if (typeof theirs !== "string" || theirs === "") return t("admin.conflict.empty");
  if (field === "level") return t(`common.levels.${levelSchema.parse(theirs)}`);
  return field === "dueAt" || field === "startsAt" ? formatDateTime(theirs) : theirs;
}

function TheirValue({ clash, onTake }: { clash: Clash; onTake: () => void }): ReactElement {
  const { t } = useTranslation();
  const program = useProgramWithId(clash.field === "programId" ? (clash.theirs as string | null) : null);
  const field = t(LABELS[clash.field as keyof typeof LABELS]);
  const label = t("admin.conflict.take");
  return (
    <Card>
      <Column gap="xs">
        <Text variant="label" ink="secondary">
          {t("admin.conflict.theirs", { field })}
        </Text>
        <Text selectable>{program?.title ?? wordsFor(t, clash)}</Text>
      </Column>
      <Button
        compact
        variant="quiet"
        label={label}
        aria-label={t("common.labelled", { label, value: field })}
        onPress={onTake}
      />
    </Card>
  );
}

export type EditorNoticesProps = { editor: EditorState };

/** Says why a form holds more than was typed just now: an earlier draft, or another administrator's changes. */
export function EditorNotices({ editor: { draft, merge } }: EditorNoticesProps): ReactElement {
  const { t } = useTranslation();
  const scrolling = use(FormScrollContext);
  const clashes = merge?.clashes;
  useEffect(() => {
    if (clashes) scrolling?.scrollToTop();
  }, [clashes, scrolling]);

  if (!merge) return <RestoredDraft draft={draft} />;
  const detail = t(merge.clashes.length > 0 ? "admin.conflict.clashed" : "admin.conflict.merged");
  return (
    <>
      <AlertPill tone="warning" message={t("admin.conflict.title")} detail={detail} />
      {merge.clashes.map((clash) => (
        <TheirValue key={clash.field} clash={clash} onTake={() => merge.takeTheirs(clash)} />
      ))}
    </>
  );
}
