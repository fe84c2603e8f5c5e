import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, ListRow, QueryView, Section, Skeleton } from "@/components/ui";
import { useCertificates } from "@/hooks/certificates/useCertificates";
import { CertificateCard } from "./CertificateCard";

export type CertificateListProps = {
  /** For a learner without enrollments, who may still hold a certificate that was issued by hand. */
  hideWhenEmpty?: boolean;
};

export function CertificateList({ hideWhenEmpty }: CertificateListProps): ReactElement | null {
  const { t } = useTranslation();
  const { listed, query } = useCertificates();
  if (hideWhenEmpty && listed.length === 0) return null;
  return (
    <Section title={t("account.certificates.title")} count={(!query.hasNextPage && listed.length) || undefined}>
      {listed.map((item) => (
        <CertificateCard key={item.certificate.id} {...item} />
      ))}
      {listed.length === 0 && (
        <QueryView query={query} skeleton={<Skeleton count={1} />}>
          {() => (
            <Card>
              <ListRow
                icon="workspace-premium"
                title={t("account.certificates.none")}
                detail={t("account.certificates.noneHint")}
              />
            </Card>
          )}
        </QueryView>
      )}
      {query.hasNextPage && (
        <Button
          variant="quiet"
          label={t("account.certificates.more")}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
