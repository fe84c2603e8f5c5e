import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill } from "@/components/ui";
import type { Certificate } from "@/domain/schemas/certificates";
import { formatDate } from "@/i18n/format";

/** The school's calendar day, whatever the device's time zone: a time without an offset is read as local. */
export const completionDate = ({ completedOn }: Certificate): string => formatDate(`${completedOn}T12:00:00`);

export function RevokedNote({ certificate: { revokedAt } }: { certificate: Certificate }): ReactElement | null {
  const { t } = useTranslation();
  if (!revokedAt) return null;
  return <AlertPill tone="danger" message={t("school.certificate.revoked", { date: formatDate(revokedAt) })} />;
}
