import type { FromHost, Launch } from "@/domain/coursePlayer";

export type Tell = (message: FromHost) => void;
export type StartApi = (cmi: Launch["cmi"], tell: Tell) => void;

declare global {
  interface Window {
    /** Set by the script of the course's SCORM version. The host loads only that one. */
    startScormApi: StartApi;
  }
}

/** Reports each value as it is set, since many courses never commit. */
export function reportingSetter(
  set: (name: string, value: unknown) => string,
  tell: Tell,
): (name: string, value: unknown) => string {
  return (name, value) => {
    const accepted = set(name, value);
    if (accepted === "true") tell({ type: "set", name, value: String(value) });
    return accepted;
  };
}
