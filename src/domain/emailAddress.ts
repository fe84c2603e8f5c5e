/** An ASCII name, and a domain in any script. It leaves out `%` and `!`, which some mail servers take for a route. */
export const EMAIL_PATTERN =
  /^(?=.{1,254}$)[\w'+&=/#$*?^{}~-]+(\.[\w'+&=/#$*?^{}~-]+)*@([a-z\d\u00c0-\uffff][a-z\d\u00c0-\uffff-]*\.)+[a-z\u00c0-\uffff][a-z\d\u00c0-\uffff-]+$/i;

/** A phone's `URL` cannot convert a domain. It sends the address as typed, and the server converts it. */
function asciiDomain(domain: string): string {
  try {
    const { hostname } = new URL(`http://${domain}`);
    return /^[a-z\d.-]+$/.test(hostname) ? hostname : domain;
  } catch {
    return domain;
  }
}

function fromMailLink(link: string): string {
  const address = link.replace(/^mailto:\s*/, "").replace(/\?[^@]*=.*/, "");
  try {
    return decodeURIComponent(address);
  } catch {
    return address;
  }
}

/**
 * The one spelling under which an account is kept: no name, brackets or punctuation around it, lower case, a straight
 * apostrophe and an ASCII domain. A plain lower-case address is left as it is. What is no address stays no address.
 */
export function canonicalEmail(pasted: string): string {
  const text = pasted
    .replace(/[‘’ʼ´`]/g, "'")
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .toLowerCase()
    .replace(/[\s;,.]+$/, "")
    .trim();
  const [, name = "", bracketed] = /^([^<>\r\n]*)<([^<>]*)>$/.exec(text) ?? [];
  const namesAnother = /@[^"]*[,;]/.test(name);
  const bare = (bracketed === undefined || namesAnother ? text : bracketed.trim()).replace(/^(["'])(.*)\1$/, "$2");
  const address = bare.startsWith("mailto:") ? fromMailLink(bare).toLowerCase() : bare;
  return EMAIL_PATTERN.test(address) ? address.replace(/[^@]*[\u00c0-\uffff].*$/, asciiDomain) : address;
}
