import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ShareButton } from "@/components/files/ShareButton";
import { OutsideLink } from "@/components/school/OutsideLink";
import { AlertPill, Badge, Button, Card, Column, Row, Text, Thumbnail } from "@/components/ui";
import { useOpenCertificate } from "@/hooks/certificates/useCertificates";
import { useErrorText } from "@/hooks/useErrorText";
import type { ListedCertificate } from "@/offline/storedCertificates";
import { completionDate, RevokedNote } from "./CertificateStanding";

export type CertificateCardProps = ListedCertificate;

export function CertificateCard({ certificate, copy, unknownToSchool }: CertificateCardProps): ReactElement {
  const stored = copy === "whole";
  const { t } = useTranslation();
  const errorText = useErrorText();
  const open = useOpenCertificate(certificate);
  const label = t(stored ? "account.certificates.open" : "account.certificates.download");
  return (
    <Card testID="certificate">
      <Row gap="md" top>
        <Thumbnail icon="workspace-premium" tone={certificate.revokedAt ? undefined : "accent"} />
        <Column gap="xxs" grow>
          <Text variant="strong" heading={3}>
            {certificate.programTitle}
          </Text>
          <Text variant="detail" ink="secondary">
            {t("school.certificate.completed", { date: completionDate(certificate) })}
          </Text>
          <Text variant="caption" ink="secondary" selectable>
            {t("account.certificates.serial", { serial: certificate.serial })}
          </Text>
          <OutsideLink href={certificate.verifyUrl} label={t("school.certificate.verify")} />
        </Column>
      </Row>
      <RevokedNote certificate={certificate} />
      <Row spread wrap>
        <Button
          compact
          variant={stored ? "quiet" : "primary"}
          icon={stored ? "open-in-new" : "file-download"}
          label={label}
          aria-label={t("common.labelled", { label, value: certificate.programTitle })}
          busy={open.isPending}
          onPress={() => open.mutate("view")}
        />
        <ShareButton name={certificate.programTitle} opening={open} />
        {stored && <Badge tone="success" icon="check" label={t("account.certificates.stored")} />}
      </Row>
      {unknownToSchool && <AlertPill tone="warning" message={t("progress.certificateUnknown")} />}
      {copy === "damaged" && <AlertPill tone="warning" message={t("progress.certificateDamaged")} />}
      {open.isError && <AlertPill tone="danger" message={errorText(open.error)} />}
      {open.data === "notKept" && <AlertPill tone="warning" message={t("account.certificates.notKept")} />}
    </Card>
  );
}
