import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, ListRow, QueryView, Section, Skeleton } from "@/components/ui";
import { useCertificates } from "@/hooks/certificates/useCertificates";
import { CertificateCard } from "./CertificateCard";

const AT_FIRST = 5;
const PER_PRESS = 50;

export type CertificateListProps = {
  /** For a learner without enrollments, who may still hold a certificate that was issued by hand. */
  hideWhenEmpty?: boolean;
};

export function CertificateList({ hideWhenEmpty }: CertificateListProps): ReactElement | null {
  const { t } = useTranslation();
  const { listed, query } = useCertificates();
  const [limit, setLimit] = useState(AT_FIRST);

  function showMore(): void {
    setLimit(limit + PER_PRESS);
    if (query.hasNextPage) void query.fetchNextPage();
  }

  if (hideWhenEmpty && listed.length === 0) return null;
  return (
    <Section title={t("account.certificates.title")} count={(!query.hasNextPage && listed.length) || undefined}>
      {listed.slice(0, limit).map((item) => (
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
      {(query.hasNextPage || listed.length > limit) && (
        <Button
          variant="quiet"
          label={t("account.certificates.more")}
          busy={query.isFetchingNextPage}
          onPress={showMore}
        />
      )}
    </Section>
  );
}
