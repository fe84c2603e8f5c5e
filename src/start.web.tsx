// First, or Fast Refresh does not work.
import "@expo/metro-runtime";
import "@/i18n";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { memo, useSyncExternalStore, type ReactElement } from "react";
import { auth } from "@/data/auth";
import { launchOnce } from "@/data/launch";
import { signedInCode, signedInCodeStalled } from "@/data/signedInCode.web";
import { observable } from "@/offline/observable";
import { watchBrowserExits } from "@/platform/browserExits.web";

type Routes = ReturnType<typeof require.context>;

const SIGN_IN_ROUTES = require.context("../web/signIn");
const shown = observable<Routes | undefined>(undefined);

/** Sign-in has a router of its own, so that it need not wait for the rest. The first session ends that for good. */
function chooseRoutes(): void {
  const { status } = auth.state.get();
  if (status === "signedIn") shown.set(signedInCode.get()?.routes);
  else if (!shown.get() && (status !== "starting" || signedInCodeStalled.get())) shown.set(SIGN_IN_ROUTES);
}

const Router = memo(function Router({ routes }: { routes: Routes }): ReactElement {
  return <ExpoRoot context={routes} location={new URL(location.href)} />;
});

function App(): ReactElement | undefined {
  const routes = useSyncExternalStore(shown.subscribe, shown.get);
  return routes && <Router key={String(routes === SIGN_IN_ROUTES)} routes={routes} />;
}

auth.state.subscribe(chooseRoutes);
signedInCodeStalled.subscribe(chooseRoutes);
launchOnce();
watchBrowserExits();
registerRootComponent(App);
