import { areas } from "./areas";
import { certificate } from "./certificate";
import { mail } from "./mail";
import { report } from "./report";

/** The English of what the server writes for people to read. The app never imports these. */
export const serverTexts = { areas, certificate, mail, report } as const;
