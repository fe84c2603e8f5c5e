import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PasskeySignInButton } from "@/components/account/PasskeySignInButton";
import { SchoolLinks } from "@/components/school/SchoolLinks";
import { CodeForm } from "@/components/signIn/CodeForm";
import { EmailForm } from "@/components/signIn/EmailForm";
import { SuspensionNotice } from "@/components/signIn/SuspensionNotice";
import { Welcome } from "@/components/signIn/Welcome";
import { Column, Screen } from "@/components/ui";
import { useCodeSignIn } from "@/hooks/signIn/useCodeSignIn";

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { sentTo, sendCode, submitCode, startOver } = useCodeSignIn();
  const [lastAddress, setLastAddress] = useState("");
  return (
    <Screen narrow centered title={t("signIn.title")}>
      <Welcome />
      {sentTo ? (
        <CodeForm
          email={sentTo}
          onSubmit={(code) => submitCode(sentTo, code)}
          onResend={() => sendCode(sentTo)}
          onChangeAddress={() => {
            setLastAddress(sentTo);
            startOver();
          }}
        />
      ) : (
        <Column>
          <SuspensionNotice />
          <EmailForm initial={lastAddress} onSubmit={sendCode} />
          <PasskeySignInButton />
        </Column>
      )}
      <SchoolLinks />
    </Screen>
  );
}
