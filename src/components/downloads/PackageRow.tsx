import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Button, Card, Column, ListRow, Row, SwipeToDelete } from "@/components/ui";
import { usePackageActions } from "@/hooks/downloads/usePackageActions";
import { formatBytes, joinDetails } from "@/i18n/format";
import type { PackageDownload } from "@/offline/packages";
import { PackageButtons } from "./PackageButtons";
import { PackageProgress } from "./PackageProgress";
import { ResizeOffer } from "./ResizeOffer";
import { statusLooks } from "./statusLooks";
import { lessonsSaved, packageHeadline, updateLine } from "./wording";

export type PackageRowProps = { item: PackageDownload; onDelete: () => void };

export function PackageRow({ item, onDelete }: PackageRowProps): ReactElement {
  const { t } = useTranslation();
  const { programId, status, updateBytes } = item;
  const title = item.title || t("downloads.untitled");
  const actions = usePackageActions({ id: programId, title }, item);
  const { icon, tone } = statusLooks[status];
  const deleteLabel = t("downloads.remove.named", { title });

  return (
    <Column role="group" aria-label={title}>
      <SwipeToDelete onDelete={onDelete}>
        <Card>
          <ListRow
            icon={icon}
            title={title}
            detail={joinDetails(formatBytes(item.diskBytes), lessonsSaved(t, item))}
            onPress={() => router.push(`/program/${programId}`)}
            trailing={<Button iconOnly icon="delete-outline" label={deleteLabel} onPress={onDelete} />}
          >
            <Row wrap gap="xs">
              {status !== "updateAvailable" && (
                <Badge
                  label={packageHeadline(t, item)}
                  tone={status === "done" || status === "partlySaved" ? "success" : tone}
                />
              )}
              {updateBytes !== null && <Badge label={updateLine(t, updateBytes)} tone="accent" />}
            </Row>
          </ListRow>
          <PackageProgress item={item} />
          <PackageButtons actions={actions} item={item} />
          <ResizeOffer item={item} />
        </Card>
      </SwipeToDelete>
    </Column>
  );
}
