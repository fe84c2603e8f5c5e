import { useState, type ReactElement } from "react";
import { EditInterests } from "@/components/onboarding/EditInterests";
import { FirstSteps } from "@/components/onboarding/FirstSteps";
import { useProfile } from "@/hooks/useProfile";

export default function OnboardingScreen(): ReactElement {
  const { profile } = useProfile();
  const [firstVisit] = useState(profile.displayName === "");
  return firstVisit ? <FirstSteps /> : <EditInterests />;
}
