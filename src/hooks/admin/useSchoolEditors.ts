import { refreshSchool } from "@/data/school";
import { iconOfArea } from "@/domain/areaIcons";
import { areaInputSchema, type AreaInput } from "@/domain/schemas/authoring";
import type { Area } from "@/domain/schemas/catalog";
import type { AuthoredSchool, SchoolSettings } from "@/domain/schemas/school";
import { draftOfSchool, schoolDraftSchema, type SchoolDraft } from "@/domain/schoolInput";
import { useApiQuery } from "../api/useApiQuery";
import { useFresh, type Fresh } from "../api/useFresh";
import { useEditor, type Editor, type Versioned } from "./useEditor";

export function useAuthoredSchool(): Fresh<AuthoredSchool> {
  return useFresh(useApiQuery("GET /admin/school", {}));
}

const versioned = (school: AuthoredSchool): Versioned<SchoolDraft> => ({
  values: draftOfSchool(school),
  version: school.editVersion,
});

export function useSchoolEditor(school: AuthoredSchool, onSaved: () => void): Editor<SchoolDraft, SchoolSettings> {
  return useEditor<SchoolDraft, SchoolSettings, AuthoredSchool>({
    draftKey: "school",
    schema: schoolDraftSchema,
    opened: versioned(school),
    send: (api, values, stamp) =>
      api.call("PATCH /admin/school", { body: { ...values, ...stamp } }).finally(() => void refreshSchool()),
    readCurrent: (api) => api.call("GET /admin/school").then(versioned),
    onSaved,
  });
}

/** An edit sends only what was changed, so it never undoes someone else's change to the other field. */
export function useAreaEditor(area: Area | undefined, onSaved: () => void): Editor<AreaInput> {
  const before = { name: area?.name ?? "", icon: iconOfArea(area) };
  return useEditor({
    draftKey: `area/${area?.id ?? "new"}`,
    schema: areaInputSchema,
    opened: { values: before, version: undefined },
    send: (api, { name, icon }, stamp) =>
      area
        ? api.call("PATCH /admin/areas/{id}", {
            params: { id: area.id },
            body: { ...(name !== before.name && { name }), ...(icon !== before.icon && { icon }) },
          })
        : api.call("POST /admin/areas", { body: { name, icon, ...stamp } }),
    onSaved,
  });
}
