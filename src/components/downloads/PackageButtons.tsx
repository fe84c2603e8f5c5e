import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, Row, type ButtonProps } from "@/components/ui";
import type { PackageAction, PackageActions } from "@/hooks/downloads/usePackageActions";
import type { PackageDownload } from "@/offline/packages";
import { RemoveSheet } from "./RemoveSheet";
import { ShortageSheet } from "./ShortageSheet";

const LOOKS: Record<PackageAction, Pick<ButtonProps, "icon" | "variant">> = {
  pause: { icon: "pause", variant: "quiet" },
  resume: { icon: "play-arrow" },
  cancel: { variant: "quiet" },
  update: { icon: "download" },
  retry: { icon: "refresh" },
  checkAgain: { icon: "refresh", variant: "quiet" },
  allowMobileData: { icon: "signal-cellular-alt" },
};

export type PackageButtonsProps = {
  actions: PackageActions;
  item?: PackageDownload;
  /** Stands in when there is no other button. */
  otherwise?: ButtonProps;
  /** Follows the package's own actions. */
  also?: ButtonProps;
};

export function PackageButtons({ actions, item, otherwise, also }: PackageButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { shortage } = actions;
  const buttons = actions.offered.map<ButtonProps>((action) => ({
    ...LOOKS[action],
    label: t(`downloads.actions.${action}`),
    compact: true,
    onPress: () => actions.take(action),
  }));
  if (also) buttons.push(also);
  if (buttons.length === 0 && otherwise) buttons.push(otherwise);

  return (
    <>
      {buttons.length > 0 && (
        <Row wrap>
          {/* Keyed by place, so that the keyboard's focus stays put as Download becomes Pause and Pause becomes Resume. */}
          {buttons.map((button, place) => (
            <Button key={place} {...button} />
          ))}
        </Row>
      )}
      {!!actions.error && <AlertPill tone="danger" message={actions.error} />}
      {shortage && <ShortageSheet shortage={shortage} onClose={actions.dismiss} />}
      {actions.confirmingCancel && item && <RemoveSheet item={item} onClose={actions.dismiss} />}
    </>
  );
}
