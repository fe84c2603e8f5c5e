import { useQuery } from "@tanstack/react-query";
import { reportAs } from "@/offline/reportError";
import { encodeStored } from "@/offline/storedValue";
import { installOffer } from "@/platform/install";
import type { InstallOffer } from "@/platform/install.types";
import { useObservable } from "./useObservable";
import { useSession } from "./useSession";

const KEY = "install-hint-dismissed";

export type InstallHintState = { offer: InstallOffer | undefined; dismissed: boolean; dismiss(): void };

export function useInstallHint(): InstallHintState {
  const { store, queries } = useSession();
  const offer = useObservable(installOffer);
  const { data: dismissed = true } = useQuery({
    queryKey: [KEY],
    queryFn: async () => (await store.get(KEY)) !== null,
    enabled: !!offer,
  });
  return {
    offer,
    dismissed,
    dismiss() {
      queries.setQueryData([KEY], true);
      store.set(KEY, encodeStored(true)).catch(reportAs("dismissing the install hint"));
    },
  };
}
