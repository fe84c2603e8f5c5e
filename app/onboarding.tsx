import { useState, type ReactElement } from "react";
import { EditInterests } from "@/components/onboarding/EditInterests";
import { FirstSteps } from "@/components/onboarding/FirstSteps";
import { needsOnboarding } from "@/data/profile";
import { useProfile } from "@/hooks/useProfile";

export default function OnboardingScreen(): ReactElement {
  const { profile } = useProfile();
  const [firstVisit] = useState(needsOnboarding(profile));
  return firstVisit ? <FirstSteps /> : <EditInterests />;
}
