import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { TabBar } from "@/components/navigation/TabBar";
import { useProfile } from "@/hooks/useProfile";

export default function TabsLayout(): ReactElement {
  const { profile } = useProfile();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} admin={profile.role === "admin"} />}
    />
  );
}
