import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CertificateList } from "@/components/certificates/CertificateList";
import { EmptyState } from "@/components/ui";
import { useCertificates } from "@/hooks/certificates/useCertificates";

export function NoProgress(): ReactElement {
  const { t } = useTranslation();
  // A certificate that an administrator issued outlasts the enrollment.
  const { listed } = useCertificates();
  const browse = { label: t("home.browse"), onPress: () => router.navigate("/catalog") };
  return (
    <>
      <EmptyState icon="insights" title={t("progress.empty")} message={t("progress.emptyHint")} action={browse} />
      {listed.length > 0 && <CertificateList />}
    </>
  );
}
