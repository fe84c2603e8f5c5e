import { useEffect, useState } from "react";
import { wakeups } from "@/data/device";
import { language, languageFor } from "@/data/language";
import { chooseForUser, sendChoice, showChoice } from "@/data/language/choice";
import { reportAs } from "@/offline/reportError";
import { useObservable } from "../useObservable";
import { useSession } from "../useSession";

/** Keeps the app in its user's language, wherever she chose it, and the school's languages on the device. */
export function useLanguageUpkeep(): void {
  const session = useSession();
  const wakeup = useObservable(wakeups);
  const { list } = useObservable(language.state);
  const inProfile = useObservable(session.profile).language;

  useEffect(
    () => void showChoice(session).catch(reportAs("showing the chosen language")),
    [session, inProfile, wakeup],
  );
  useEffect(() => sendChoice(session), [session, wakeup]);
  useEffect(() => void language.keepAll(), [list, wakeup]);
}

/** `automatic` is what following the device comes to. */
export function useLanguageChoice(): { automatic: string; choose(tag: string | null): void; error: unknown } {
  const session = useSession();
  const [error, setError] = useState<unknown>();
  const { list } = useObservable(language.state);
  return {
    automatic: languageFor(list, null),
    error,
    choose(tag) {
      setError(undefined);
      chooseForUser(session, tag).catch(setError);
    },
  };
}
