import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { completionDate, RevokedNote } from "@/components/certificates/CertificateStanding";
import { ShareButton } from "@/components/files/ShareButton";
import { OutsideLink } from "@/components/school/OutsideLink";
import { AlertPill, Button, Card, Row, Text, ValueRow } from "@/components/ui";
import { certificateFile } from "@/data/certificates";
import type { LearnerRecord } from "@/domain/schemas/administration";
import type { Certificate } from "@/domain/schemas/certificates";
import { useAdminActions } from "@/hooks/admin/useAdminActions";
import { useSchoolActions } from "@/hooks/admin/useSchoolActions";
import { useErrorText } from "@/hooks/useErrorText";
import { useOpenServerFile } from "@/hooks/useOpenServerFile";
import { formatDate, formatPercent } from "@/i18n/format";
import { ActionSheet } from "../shared/ActionSheet";

export type CertificateCardProps = { record: LearnerRecord };

function PdfActions({ certificate }: { certificate: Certificate }): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const file = certificateFile(certificate);
  const pdf = useOpenServerFile(file);
  return (
    <>
      <Button
        variant="quiet"
        label={t("admin.certificate.open")}
        busy={pdf.isPending}
        onPress={() => pdf.mutate("view")}
      />
      <ShareButton name={file.name} opening={pdf} />
      {pdf.error && <AlertPill tone="danger" message={errorText(pdf.error)} />}
    </>
  );
}

function Amendments({ certificate, name }: { certificate: Certificate; name: string }): ReactElement {
  const { t } = useTranslation();
  const { amendCertificate } = useSchoolActions();
  const [step, setStep] = useState<"reissue" | "revoke">();
  return (
    <Row wrap>
      <Button compact variant="quiet" label={t("school.certificate.reissue")} onPress={() => setStep("reissue")} />
      {!certificate.revokedAt && (
        <Button
          compact
          variant="quietDanger"
          label={t("school.certificate.revoke")}
          onPress={() => setStep("revoke")}
        />
      )}
      {step && (
        <ActionSheet
          destructive={step === "revoke"}
          title={t(`school.certificate.${step}Question`)}
          message={t(`school.certificate.${step}Effect`, { name })}
          confirmLabel={t(`school.certificate.${step}`)}
          run={() => amendCertificate(certificate.id, step)}
          onClose={() => setStep(undefined)}
        />
      )}
    </Row>
  );
}

export function CertificateCard({ record }: CertificateCardProps): ReactElement {
  const { t } = useTranslation();
  const { issueCertificate } = useAdminActions();
  const [asking, setAsking] = useState(false);
  const { id, certificate, displayName, email, percent } = record;

  return (
    <Card>
      <Text variant="section" heading={2}>
        {t("admin.certificate.title")}
      </Text>
      {certificate ? (
        <>
          <RevokedNote certificate={certificate} />
          <ValueRow label={t("school.certificate.name")} value={certificate.learnerName} />
          <ValueRow label={t("school.certificate.completedLabel")} value={completionDate(certificate)} />
          <ValueRow label={t("admin.certificate.issued")} value={formatDate(certificate.issuedAt)} />
          <Text selectable variant="detail" ink="secondary">
            {t("admin.certificate.serial", { serial: certificate.serial })}
          </Text>
          <OutsideLink href={certificate.verifyUrl} label={t("school.certificate.verify")} />
          <PdfActions certificate={certificate} />
          <Amendments certificate={certificate} name={displayName || email} />
        </>
      ) : (
        <>
          <Text ink="secondary">{t("admin.certificate.none")}</Text>
          <Button variant="quiet" label={t("admin.certificate.issue")} onPress={() => setAsking(true)} />
        </>
      )}
      {asking && (
        <ActionSheet
          title={t("admin.certificate.question")}
          message={t("admin.certificate.effect", { name: displayName || email, percent: formatPercent(percent) })}
          confirmLabel={t("admin.certificate.issue")}
          run={() => issueCertificate(id)}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
