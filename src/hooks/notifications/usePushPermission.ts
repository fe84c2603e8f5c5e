import { useMutation, useQuery } from "@tanstack/react-query";
import { pushChannel } from "@/platform/pushChannel";
import type { PushPermission } from "@/platform/pushChannel.types";
import { useSession } from "../useSession";

const queryKey = ["push-permission"];

/** Like every query it is read again in the foreground, which is how a change in the device's settings is seen. */
export function usePushPermission(): { permission: PushPermission | undefined; ask(): void } {
  const { queries } = useSession();
  const { data } = useQuery({ queryKey, queryFn: pushChannel.getPermission });
  const { mutate } = useMutation({
    mutationFn: pushChannel.requestPermission,
    onSuccess: (answer) => queries.setQueryData(queryKey, answer),
  });
  return { permission: data, ask: mutate };
}
