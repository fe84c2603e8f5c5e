// First, or Fast Refresh does not work.
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { launchOnce } from "@/data/launch";
import { watchBrowserExits } from "@/platform/browserExits.web";
import { Root } from "../web/Root";

launchOnce();
watchBrowserExits();
registerRootComponent(Root);
