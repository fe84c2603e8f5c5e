import type { IncomingHttpHeaders } from "node:http";
import { escapeUTF8 as escape } from "entities";
import { readLogo } from "../identity/settings";
import { word } from "../languages/word";
import type { School } from "../school";
import { color } from "./colors";
import { detailsOf, type Detail } from "./details";
import { editionOf, readLetterhead } from "./edition";

/** The address is all that guards the name, so it is kept from search engines and other sites. */
export const PAGE_HEADERS = {
  "content-type": "text/html; charset=utf-8",
  "content-security-policy": "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'",
  "referrer-policy": "no-referrer",
  "x-robots-tag": "noindex",
};

const STYLE = `
body { max-width: 560px; margin: 0 auto; padding: 32px 16px; font: 1rem/1.5 Inter, system-ui, sans-serif;
  color: ${color.ink}; background: ${color.white}; overflow-wrap: anywhere }
header { margin-bottom: 24px; font-weight: 600 }
img { display: block; max-width: 200px; max-height: 64px; margin-bottom: 12px }
section, dl { margin: 0 0 12px; padding: 24px; border-radius: 24px; background: ${color.card} }
section { color: ${color.white}; background: ${color.danger} }
section.valid { background: ${color.forest} }
.valid h1 { color: ${color.lime} }
h1 { margin: 0 0 4px; font-size: 1.5rem; line-height: 1.25 }
p, dd { margin: 0 }
dd { font-weight: 600 }
dt { color: ${color.quiet}; font-size: 0.875rem }
dd + dt { margin-top: 16px }`;

function list(details: Detail[]): string {
  const rows = details.map(([label, value]) => `<dt>${escape(label)}</dt><dd dir="auto">${escape(value)}</dd>`);
  return rows.length > 0 ? `<dl>${rows.join("")}</dl>` : "";
}

/** `typedCode` may have been copied from paper, in any case and with spaces or hyphens. */
export async function verificationPage(
  school: School,
  typedCode: string,
  headers: IncomingHttpHeaders,
): Promise<{ status: number; html: string }> {
  const code = typedCode.replace(/[^a-z\d]/gi, "").toUpperCase();
  const row = await school.db.selectFrom("certificates").selectAll().where("verifyCode", "=", code).executeTakeFirst();
  const letterhead = await readLetterhead(school, { headers });
  const { settings, wording } = letterhead;
  const logo = await readLogo(school.db);

  const text = row && editionOf(row, letterhead).text;
  const state = !text ? "unknown" : text.revoked ? "revoked" : "valid";
  const verdict = escape(word(wording, `certificate.page.${state}`));
  const details: Detail[] = text
    ? [
        [word(wording, "certificate.page.name"), text.learnerName],
        [word(wording, "certificate.page.program"), text.programTitle],
        ...detailsOf(text, wording),
      ]
    : [];
  const html = `<!doctype html>
<html lang="${escape(wording.language)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${verdict} · ${escape(settings.name)}</title>
<style>${STYLE}</style>
</head>
<body>
<header>${logo ? `<img alt="" src="${escape(logo)}">` : ""}${escape(settings.name)}</header>
<main>
<section class="${state}"><h1>${verdict}</h1><p>${escape(word(wording, `certificate.page.${state}Hint`))}</p></section>
${list(details)}
${list(settings.contact ? [[word(wording, "certificate.page.contact"), settings.contact]] : [])}
</main>
</body>
</html>`;
  return { status: text ? 200 : 404, html };
}
