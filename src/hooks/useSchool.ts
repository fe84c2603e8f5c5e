import { useTranslation } from "react-i18next";
import { schoolIdentity } from "@/data/school";
import type { SchoolIdentity } from "@/domain/schemas/school";
import { useObservable } from "./useObservable";

/** Also offline and before sign-in, once this device has reached the school. */
export function useSchool(): SchoolIdentity | undefined {
  return useObservable(schoolIdentity);
}

/** The app's own name stands in until the school's is known. */
export function useSchoolName(): string {
  const { t } = useTranslation();
  return useSchool()?.name ?? t("common.appName");
}
