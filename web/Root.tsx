import "@/i18n";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { AppFrame } from "@/components/shell/AppFrame";
import { StorageGate } from "@/components/shell/StorageGate";
import { PageNotice } from "@/components/ui";
import { auth } from "@/data/auth";
import { signedInCode, signedInCodeStalled } from "@/data/signedInCode.web";
import { signInProgress } from "@/data/signInProgress";
import { useObservable } from "@/hooks/useObservable";
import SignInScreen from "../app/sign-in";

const SIGN_IN = "/sign-in";

function SignIn(): ReactElement {
  useEffect(() => {
    signInProgress.rememberLink(location.pathname + location.search);
    history.replaceState(null, "", SIGN_IN);
  }, []);
  return <SignInScreen />;
}

function BeforeSession(): ReactElement {
  const { t } = useTranslation();
  const stalled = useObservable(signedInCodeStalled);
  // After an upgrade the server no longer has this release's files, and only a reload helps.
  const reload = { label: t("shell.reload"), onPress: () => location.reload() };
  if (stalled)
    return (
      <PageNotice icon="downloading" title={t("shell.stalled")} message={t("shell.stalledHint")} action={reload} />
    );
  return (
    <StorageGate>
      <SignIn />
    </StorageGate>
  );
}

/** Draws Sign-in without the router, which is a quarter of the app's code. From the first session on, the router has it all. */
export function Root(): ReactElement {
  const signedIn = useObservable(auth.state).status === "signedIn";
  const code = useObservable(signedInCode);
  const [screens, setScreens] = useState<ReactElement>();
  if (!screens && signedIn && code) setScreens(<code.Screens />);
  return (
    screens ?? (
      <SafeAreaProvider>
        <AppFrame>
          <BeforeSession />
        </AppFrame>
      </SafeAreaProvider>
    )
  );
}
