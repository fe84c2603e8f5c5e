import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

const packages = createRequire(`${process.cwd()}/`);

function fontFace(weight: number, name: string): string {
  const bytes = readFileSync(packages.resolve(`@expo-google-fonts/inter/${name}/Inter_${name}.ttf`));
  return `@font-face { font-family: Inter; font-weight: ${weight}; src: url(data:font/ttf;base64,${bytes.toString("base64")}); }`;
}

/** The app's typeface and colours, for pages that Chromium turns into slides and a PDF. */
export const baseStyle = `
  ${fontFace(400, "400Regular")}
  ${fontFace(600, "600SemiBold")}
  :root { --ink: #0e0f0c; --muted: #454745; --card: #f3f3f3; --forest: #163300; --lime: #9fe870; --pale: #e2f6d5; }
  * { box-sizing: border-box; margin: 0; }
  body { font-family: Inter; color: var(--ink); }
  h1, h2, th, strong { font-weight: 600; }
`;
