import { useTranslation } from "react-i18next";
import { PasskeyError } from "@/platform/passkeys.types";
import { useErrorText } from "../useErrorText";

export function usePasskeyErrorText(step: "adding" | "signingIn"): (error: unknown) => string {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return (error) => {
    if (!(error instanceof PasskeyError)) return errorText(error);
    if (error.reason === "declined") return t(`account.passkeys.declined.${step}`);
    return t(`account.passkeys.${error.reason}`, { host: error.host ?? "" });
  };
}
