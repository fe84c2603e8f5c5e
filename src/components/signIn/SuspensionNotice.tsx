import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill } from "@/components/ui";
import { auth } from "@/data/auth";
import { useObservable } from "@/hooks/useObservable";
import { useSchool } from "@/hooks/useSchool";

/** Says why the app has just signed her out. */
export function SuspensionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const contact = useSchool()?.contact;
  if (!useObservable(auth.suspended)) return null;
  const message = contact ? t("refusals.account_suspended.contact", { contact }) : t("refusals.account_suspended");
  return <AlertPill tone="warning" message={message} detail={t("signIn.workKept")} />;
}
