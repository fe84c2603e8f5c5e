import { networkInterfaces } from "node:os";
import { run } from "./lib/run";

function addressOnThisNetwork(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === "IPv4" && !address.internal);
  return `http://${found?.address ?? "127.0.0.1"}:${process.env.PORT ?? 3000}`;
}

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? addressOnThisNetwork();
console.log(`The app will use the server at ${serverUrl}.`);
console.log("Start that in another terminal with HOST=0.0.0.0 npm start, so that a phone on this network reaches it.");
run(["npx expo start", ...process.argv.slice(2)].join(" "), {
  EXPO_PUBLIC_SERVER_URL: serverUrl,
  // Expo Go on an iPhone opens a project only while the CLI is signed in, which needs Expo's servers.
  EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? "0",
});
