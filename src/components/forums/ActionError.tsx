import type { ReactElement } from "react";
import { AlertPill } from "@/components/ui";
import { useActionErrorText } from "@/hooks/forums/useActionErrorText";

export type ActionErrorProps = { error: unknown; detail?: string };

export function ActionError({ error, detail }: ActionErrorProps): ReactElement | null {
  const message = useActionErrorText(error);
  return message ? <AlertPill tone="danger" message={message} detail={detail} /> : null;
}
