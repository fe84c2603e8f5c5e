import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { auth } from "@/data/auth";
import { useObservable } from "../useObservable";
import { useSession } from "../useSession";

/** Items that exist only on this device: waiting, or refused by the server. */
export function useUnsentCount(): number {
  return useObservable(
    useSession().sync.state,
    ({ progress, attempts }) =>
      [...progress.values(), ...attempts.values()].filter((item) => item.pendingSync || item.refused).length,
  );
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: auth.signOut });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { link } = useSession();
  return useMutation({
    async mutationFn() {
      await link.json("/me", { method: "DELETE" });
      await auth.forgetAccount();
    },
  });
}
