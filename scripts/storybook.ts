import { run } from "./lib/run";

run(["npx expo start --web", ...process.argv.slice(2)].join(" "), { STORYBOOK: "1" });
