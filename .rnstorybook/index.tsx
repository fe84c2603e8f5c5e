// Loaded before the first render: an element made during one refers to React's tree, which Storybook would walk.
import "./storybook.requires";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";

// The screen frame needs a router, so Storybook is the one route of an app of its own.
const routes = require.context("./routes");

registerRootComponent(() => <ExpoRoot context={routes} />);
