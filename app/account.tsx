import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DataExportRow } from "@/components/account/DataExportRow";
import { DeleteAccount } from "@/components/account/DeleteAccount";
import { IdentityCard } from "@/components/account/IdentityCard";
import { PasskeySection } from "@/components/account/PasskeySection";
import { SignOut } from "@/components/account/SignOut";
import { LanguageRow } from "@/components/language/LanguageRow";
import { SchoolSection } from "@/components/school/SchoolSection";
import { ErrorLogRow } from "@/components/shell/ErrorLogRow";
import { InstallHint } from "@/components/shell/InstallHint";
import { ListRow, Screen, Section, TwoColumns } from "@/components/ui";

export default function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const identity = (
    <>
      <IdentityCard />
      <PasskeySection />
      <SchoolSection />
    </>
  );
  const device = (
    <>
      <Section title={t("account.device")}>
        <InstallHint />
        <LanguageRow />
        <ListRow
          icon="download-for-offline"
          title={t("account.downloads")}
          detail={t("account.downloadsHint")}
          onPress={() => router.push("/downloads")}
        />
        <ErrorLogRow />
        <SignOut />
      </Section>
      <Section title={t("account.data.section")}>
        <DataExportRow />
      </Section>
      <Section title={t("account.deletion.section")}>
        <DeleteAccount />
      </Section>
    </>
  );
  return (
    <Screen title={t("account.title")} back="/">
      <TwoColumns gap="xl" first={identity} second={device} />
    </Screen>
  );
}
