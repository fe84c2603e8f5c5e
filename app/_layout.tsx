import "@/i18n";
import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { RoutePlace } from "@/components/navigation/RoutePlace";
import { AppFrame } from "@/components/shell/AppFrame";
import { RouteGuard } from "@/components/shell/RouteGuard";
import { SessionGate } from "@/components/shell/SessionGate";
import { launchOnce } from "@/data/launch";
import { useMotion } from "@/hooks/layout/useMotion";
import { theme } from "@/theme";

export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";

launchOnce();

export default function RootLayout(): ReactElement {
  const motion = useMotion();
  return (
    <AppFrame>
      <SessionGate>
        <Stack
          screenOptions={{
            headerShown: false,
            animation: motion ? "default" : "none",
            contentStyle: { backgroundColor: theme.colors.page },
          }}
          screenLayout={({ route, children }) => (
            <RoutePlace>
              <RouteGuard name={route.name}>{children}</RouteGuard>
            </RoutePlace>
          )}
        />
      </SessionGate>
    </AppFrame>
  );
}
