import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { auth } from "@/data/auth";
import { useSession } from "../useSession";

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: auth.signOut });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api } = useSession();
  return useMutation({
    async mutationFn() {
      await api.call("DELETE /me");
      await auth.forgetAccount();
    },
  });
}
