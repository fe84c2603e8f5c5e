import { find } from "linkifyjs";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { Text, type TextProps } from "./Text";
import { TextLink } from "./TextLink";

export type LinkedTextProps = Omit<TextProps, "children"> & { text: string };

function withLinks(text: string): ReactNode[] {
  // A bare "report.zip" or "end.It" is a valid address too, and rarely meant as one.
  const links = find(text, { defaultProtocol: "https" }).filter(
    ({ type, value }) => type === "email" || /^(\w+:|www\.)/i.test(value),
  );
  const parts = links.flatMap(({ start, href, value }, index) => [
    text.slice(links[index - 1]?.end ?? 0, start),
    <TextLink key={start} href={href}>
      {value}
    </TextLink>,
  ]);
  return [...parts, text.slice(links.at(-1)?.end ?? 0)];
}

/** Plain text whose web and e-mail addresses can be tapped. Not in the barrel, because of its library's size. */
export function LinkedText({ text, ...rest }: LinkedTextProps): ReactElement {
  return <Text {...rest}>{useMemo(() => withLinks(text), [text])}</Text>;
}
