import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, HeroCard } from "@/components/ui";
import { useProfile } from "@/hooks/useProfile";
import { NameSheet } from "./NameSheet";

export function IdentityCard(): ReactElement {
  const { t } = useTranslation();
  const { profile } = useProfile();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <HeroCard overline={t(`account.roles.${profile.role}`)} title={profile.displayName} detail={profile.email}>
        <Button label={t("account.name.change")} onPress={() => setEditing(true)} />
      </HeroCard>
      <NameSheet visible={editing} onClose={() => setEditing(false)} />
    </>
  );
}
