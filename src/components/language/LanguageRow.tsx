import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, ChoiceSheet, ListRow } from "@/components/ui";
import { useLanguageChoice } from "@/hooks/account/useLanguageChoice";
import { useErrorText } from "@/hooks/useErrorText";
import { useLanguages } from "@/hooks/useLanguage";

const AUTOMATIC = "";

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { offered, chosen, shown } = useLanguages();
  const { automatic, choose, error } = useLanguageChoice();
  const errorText = useErrorText();
  const [open, setOpen] = useState(false);
  const nameOf = (tag: string | undefined): string | undefined => offered.find((item) => item.tag === tag)?.name;
  const options = [
    { value: AUTOMATIC, label: t("language.automatic"), hint: nameOf(automatic) },
    ...offered.map(({ tag, name }) => ({ value: tag, label: name })),
  ];
  return (
    <>
      <ListRow icon="translate" title={t("language.title")} detail={nameOf(shown)} onPress={() => setOpen(true)} />
      {error !== undefined && <AlertPill tone="danger" message={errorText(error)} />}
      <ChoiceSheet
        visible={open}
        title={t("language.title")}
        options={options}
        value={chosen === null ? AUTOMATIC : shown}
        onChange={(tag) => choose(tag === AUTOMATIC ? null : tag)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
