import { createContext, useContext } from "react";
import type { Session } from "@/data/session";

export const SessionContext = createContext<Session | undefined>(undefined);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error("This screen is mounted outside a session.");
  return session;
}
