import { observable, type Observable } from "@/offline/observable";
import type { InstallOffer } from "./install.types";

/** A phone's app is installed already. */
export const installOffer: Observable<InstallOffer | undefined> = observable(undefined);
