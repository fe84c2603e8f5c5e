import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProgramCard } from "@/components/catalog/ProgramCard";
import { QueryView, Section, Text } from "@/components/ui";
import { useAreas } from "@/hooks/catalog/useAreas";
import { useRecommendations } from "@/hooks/home/useRecommendations";

export type RecommendationsProps = { enrolledIds: string[] };

export function Recommendations({ enrolledIds }: RecommendationsProps): ReactElement {
  const { t } = useTranslation();
  const query = useRecommendations();
  const { data: areas } = useAreas();
  return (
    <Section title={t("home.recommended")}>
      <QueryView query={query}>
        {(all) => {
          // The saved copy can be older than an enrollment.
          const programs = all.filter(({ id }) => !enrolledIds.includes(id));
          if (programs.length === 0) return <Text ink="faint">{t("home.noRecommendations")}</Text>;
          return programs.map((program) => <ProgramCard key={program.id} program={program} areas={areas} />);
        }}
      </QueryView>
    </Section>
  );
}
