import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { RoutePlace } from "@/components/navigation/RoutePlace";
import { TabBar } from "@/components/navigation/TabBar";
import { useDesk } from "@/hooks/layout/useWide";
import { useProfile } from "@/hooks/useProfile";

export default function TabsLayout(): ReactElement {
  const { profile } = useProfile();
  const desk = useDesk();
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: desk ? "left" : "bottom" }}
      screenLayout={({ children }) => <RoutePlace>{children}</RoutePlace>}
      tabBar={(props) => <TabBar {...props} admin={profile.role === "admin"} />}
    />
  );
}
