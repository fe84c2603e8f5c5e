/** Makes the lecture and the PDF in `demo/media`. Needs Chromium and ffmpeg: `npx tsx demo/studio/make.ts`. */
import { execFileSync } from "node:child_process";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { chromium, type Page } from "@playwright/test";
import { chromiumOptions } from "../../scripts/lib/chromium";
import { SECONDS_PER_CAPTION, slides } from "../lecture";
import { baseStyle } from "./look";

async function open(page: Page, name: string): Promise<void> {
  await page.setContent(await readFile(join("demo/studio", name), "utf8"));
  await page.addStyleTag({ content: baseStyle });
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
}

async function makeLecture(page: Page, scratch: string): Promise<void> {
  await open(page, "slide.html");
  const frames = slides.flatMap((slide) => slide.captions.map((caption) => ({ ...slide, caption })));
  for (const [index, frame] of frames.entries()) {
    await page.evaluate(({ label, heading, points, caption }) => {
      document.querySelector("span")?.replaceChildren(label);
      document.querySelector("h1")?.replaceChildren(heading);
      document.querySelector("p")?.replaceChildren(caption);
      const items = points.map((textContent) => Object.assign(document.createElement("li"), { textContent }));
      document.querySelector("ul")?.replaceChildren(...items);
    }, frame);
    await writeFile(join(scratch, `${index}.png`), await page.screenshot());
  }
  execFileSync("ffmpeg", [
    ...["-v", "error", "-y", "-framerate", `1/${SECONDS_PER_CAPTION}`, "-i", join(scratch, "%d.png")],
    ...["-vf", "fps=10,scale=out_color_matrix=bt709,format=yuv420p"],
    ...["-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "iec61966-2-1"],
    ...["-c:v", "libx264", "-profile:v", "main", "-tune", "stillimage", "-crf", "24", "-g", "25"],
    ...["-movflags", "+faststart", "demo/media/five-principles.mp4"],
  ]);
}

async function main(): Promise<void> {
  const scratch = await mkdtemp(join(tmpdir(), "slides-"));
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage({ viewport: { width: 1280, height: 720 } });
    await makeLecture(page, scratch);
    await open(page, "four-orders.html");
    await page.pdf({
      path: "demo/media/four-orders.pdf",
      preferCSSPageSize: true,
      printBackground: true,
      tagged: true,
    });
  } finally {
    await browser.close();
    await rm(scratch, { recursive: true });
  }
}

void main();
