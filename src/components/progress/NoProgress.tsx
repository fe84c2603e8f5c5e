import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CertificateList } from "@/components/certificates/CertificateList";
import { EmptyState } from "@/components/ui";

export function NoProgress(): ReactElement {
  const { t } = useTranslation();
  const browse = { label: t("home.browse"), onPress: () => router.navigate("/catalog") };
  return (
    <>
      <EmptyState icon="insights" title={t("progress.empty")} message={t("progress.emptyHint")} action={browse} />
      {/* A certificate that an administrator issued outlasts the enrollment. */}
      <CertificateList hideWhenEmpty />
    </>
  );
}
