import { writeCues } from "@/domain/captions";
import { button, radio } from "./controls";

export const ARABIC = writeCues([
  { startSec: 0, endSec: 4, text: "مرحباً بكم في الدورة." },
  { startSec: 4, endSec: 8, text: "OECD منظمة دولية." },
]);

/** "Line 1", "Line 2" and so on, each lasting `eachSec`. */
export const numberedCues = (count, eachSec, word = "Line") =>
  writeCues(
    Array.from({ length: count }, (_, index) => ({
      startSec: index * eachSec,
      endSec: (index + 1) * eachSec,
      text: `${word} ${index + 1}`,
    })),
  );

/** Picks an option in the menu whose chip begins with `menu`. */
export async function choose(page, menu, option) {
  await button(page, new RegExp(`^${menu}`)).click();
  await radio(page, new RegExp(`^${option}`)).click();
}

/** What the browser draws over the picture now. */
export const drawnCaptions = (page) =>
  page.locator("video").evaluate((video) =>
    [...video.textTracks]
      .filter(({ mode }) => mode === "showing")
      .flatMap(({ activeCues }) => [...activeCues])
      .map((cue) => cue.getCueAsHTML().textContent),
  );

/** Flips one bit of a file that the browser holds. */
export function flipBit(device, { sha256 }, position) {
  return device.page.evaluate(
    async ([name, position]) => {
      async function* filesIn(directory) {
        for await (const entry of directory.values()) yield* entry.kind === "file" ? [entry] : filesIn(entry);
      }
      for await (const handle of filesIn(await navigator.storage.getDirectory())) {
        if (!handle.name.startsWith(name)) continue;
        const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
        bytes[position] ^= 0x40;
        const writable = await handle.createWritable();
        await writable.write(bytes);
        await writable.close();
      }
    },
    [sha256, position],
  );
}
