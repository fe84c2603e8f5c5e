import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("./src", import.meta.url)) } },
  test: {
    include: ["{src,server,tests,demo,scripts}/**/*.test.ts"],
    exclude: ["tests/phone/**"],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
