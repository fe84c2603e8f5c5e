/** One `useEditor` for each kind of item. Without an item, each creates one. */
import { useTranslation } from "react-i18next";
import {
  draftOfAssignment,
  draftOfEvent,
  draftOfLesson,
  draftOfProgram,
  eventDraftSchema,
  lessonDraftSchema,
  programDraftSchema,
  toLessonInput,
  type CheckedLesson,
  type LessonDraft,
  type ProgramDraft,
} from "@/domain/authoringDrafts";
import { refusalOf } from "@/domain/refusals";
import {
  assignmentInputSchema,
  moduleInputSchema,
  type AssignmentInput,
  type AuthoredEvent,
  type AuthoredProgram,
  type EventInput,
  type ModuleInput,
  type ProgramInput,
} from "@/domain/schemas/authoring";
import type { Assignment, LessonType, Module, PackagedLesson, Program } from "@/domain/schemas/catalog";
import { ServerError, type Api } from "@/offline/connection";
import { useEditor, type Editor, type Versioned } from "./useEditor";

const PARTS = { module: "modules", lesson: "lessons", assignment: "assignments" } as const;
type Part<Kind extends keyof typeof PARTS> = AuthoredProgram[(typeof PARTS)[Kind]][number];

const readProgram = (api: Api, id: string): Promise<AuthoredProgram> =>
  api.call("GET /admin/programs/{id}", { params: { id } });

/** How the form of a program's part opens, and how it reads that part again. */
function partOf<Kind extends keyof typeof PARTS, Values>(
  authored: AuthoredProgram,
  kind: Kind,
  part: Part<Kind> | undefined,
  toValues: (part?: Part<Kind>) => Values,
): { opened: Versioned<Values>; readCurrent(api: Api, id: string): Promise<Versioned<Values>> } {
  return {
    opened: { values: toValues(part), version: part && authored.editVersions[part.id] },
    async readCurrent(api, id) {
      const current = await readProgram(api, authored.program.id);
      const parts: Part<Kind>[] = current[PARTS[kind]];
      const found = parts.find((other) => other.id === id);
      if (!found) throw new ServerError(404, refusalOf(`not_found.${kind}`));
      return { values: toValues(found), version: current.editVersions[id] };
    },
  };
}

function detailsOf(authored?: AuthoredProgram): Versioned<ProgramDraft> {
  return { values: draftOfProgram(authored?.program), version: authored?.editVersions[authored.program.id] };
}

export function useProgramEditor(
  authored: AuthoredProgram | undefined,
  onSaved: (program: Program) => void,
): Editor<ProgramDraft, ProgramInput> {
  const { t } = useTranslation();
  const id = authored?.program.id;
  return useEditor<ProgramDraft, ProgramInput, Program>({
    draftKey: `program/${id ?? "new"}`,
    schema: programDraftSchema,
    wording: { hours: t("admin.program.hoursInvalid") },
    opened: detailsOf(authored),
    send: (api, values, stamp) =>
      id
        ? api.call("PATCH /admin/programs/{id}", { params: { id }, body: { ...values, ...stamp } })
        : api.call("POST /admin/programs", { body: { ...values, ...stamp } }),
    readCurrent: (api, programId) => readProgram(api, programId).then(detailsOf),
    onSaved,
  });
}

export function useModuleEditor(
  authored: AuthoredProgram,
  module: Module | undefined,
  onSaved: () => void,
): Editor<ModuleInput> {
  const { id } = module ?? authored.program;
  const endpoint = module ? "PATCH /admin/modules/{id}" : "POST /admin/programs/{id}/modules";
  return useEditor({
    ...partOf(authored, "module", module, (part) => ({ title: part?.title ?? "" })),
    draftKey: `module/${id}`,
    schema: moduleInputSchema,
    send: (api, values, stamp) => api.call(endpoint, { params: { id }, body: { ...values, ...stamp } }),
    onSaved,
  });
}

/** A lesson, or where a new one goes. */
export type LessonSubject = { moduleId: string; type: LessonType; lesson?: PackagedLesson };

export function useLessonEditor(
  authored: AuthoredProgram,
  { moduleId, type, lesson }: LessonSubject,
  onSaved: () => void,
): Editor<LessonDraft, CheckedLesson> {
  const id = lesson?.id ?? moduleId;
  const endpoint = lesson ? "PATCH /admin/lessons/{id}" : "POST /admin/modules/{id}/lessons";
  return useEditor({
    ...partOf(authored, "lesson", lesson, (part) => draftOfLesson(type, part)),
    draftKey: `${type}/${id}`,
    schema: lessonDraftSchema,
    send: (api, values, stamp) => api.call(endpoint, { params: { id }, body: { ...toLessonInput(values), ...stamp } }),
    onSaved,
  });
}

export function useAssignmentEditor(
  authored: AuthoredProgram,
  assignment: Assignment | undefined,
  onSaved: () => void,
): Editor<AssignmentInput> {
  const { id } = assignment ?? authored.program;
  const endpoint = assignment ? "PATCH /admin/assignments/{id}" : "POST /admin/programs/{id}/assignments";
  return useEditor({
    ...partOf(authored, "assignment", assignment, draftOfAssignment),
    draftKey: `assignment/${id}`,
    schema: assignmentInputSchema,
    send: (api, values, stamp) => api.call(endpoint, { params: { id }, body: { ...values, ...stamp } }),
    onSaved,
  });
}

const versionedEvent = (event?: AuthoredEvent): Versioned<EventInput> => ({
  values: draftOfEvent(event),
  version: event?.editVersion,
});

export function useEventEditor(event: AuthoredEvent | undefined, onSaved: () => void): Editor<EventInput> {
  return useEditor({
    draftKey: `event/${event?.id ?? "new"}`,
    schema: eventDraftSchema,
    opened: versionedEvent(event),
    send: (api, values, stamp) =>
      event
        ? api.call("PATCH /admin/events/{id}", { params: { id: event.id }, body: { ...values, ...stamp } })
        : api.call("POST /admin/events", { body: { ...values, ...stamp } }),
    readCurrent: (api, id) => api.call("GET /admin/events/{id}", { params: { id } }).then(versionedEvent),
    onSaved,
  });
}
