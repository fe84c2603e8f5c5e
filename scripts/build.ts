import { buildServer } from "./lib/buildServer";
import { buildWeb } from "./lib/buildWeb";

void buildWeb().then(buildServer);
