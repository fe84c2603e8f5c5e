import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, Text as NativeText, View } from "react-native";
import { readMarkdown, readPlainText, wordsOf, type Block, type Span, type TableBlock } from "@/domain/markdown";
import { theme, type Ink } from "@/theme";
import { Column } from "./Column";
import { Row } from "./Row";
import { usePalette } from "./surface";
import { Text } from "./Text";
import { TextLink } from "./TextLink";

const HEADINGS = ["section", "strong", "label"] as const;
const HEADING_LEVELS = [2, 3, 4] as const;
const QUOTE_BAR = 4;
/** A column is as wide as its longest word, and shares out the rest by its longest cell. Beyond the page, the table scrolls. */
const COLUMN = { letterWidth: 9, leastLetters: 4, mostLetters: 40 };

export type MarkdownProps = {
  text: string | undefined;
  /** The text was written before Markdown, so every character shows as typed. */
  plain?: boolean;
  ink?: Ink;
};

function drawSpans(spans: Span[]): ReactNode[] {
  return spans.map((span, index) => {
    if (typeof span === "string") return span;
    return "href" in span ? (
      <TextLink key={index} href={span.href}>
        {drawSpans(span.spans)}
      </TextLink>
    ) : (
      <NativeText key={index} style={styles[span.mark]}>
        {drawSpans(span.spans)}
      </NativeText>
    );
  });
}

function lettersFor(texts: string[]): number {
  return Math.min(
    COLUMN.mostLetters,
    texts.reduce((most, { length }) => Math.max(most, length), COLUMN.leastLetters),
  );
}

function TextTable({ align, titles, rows }: TableBlock): ReactElement {
  const { t } = useTranslation();
  const { inset, track } = usePalette();
  const lines = [titles, ...rows];
  const widths = titles.map((_, column) => {
    const texts = lines.map((cells) => wordsOf(cells[column] ?? []));
    const longestWord = lettersFor(texts.flatMap((text) => text.split(/\s/)));
    return { width: longestWord * COLUMN.letterWidth + 2 * theme.spacing.sm, flexGrow: lettersFor(texts) };
  });
  return (
    <ScrollView horizontal tabIndex={0} style={styles.scroller} contentContainerStyle={styles.grow}>
      <View role="table" aria-label={t("common.table")} style={styles.grow}>
        {lines.map((cells, line) => (
          <View
            key={line}
            role="row"
            style={[
              styles.line,
              line ? [styles.ruled, { borderColor: track }] : [styles.titles, { backgroundColor: inset }],
            ]}
          >
            {cells.map((spans, column) => (
              <View
                key={column}
                role={line || !spans.length ? "cell" : "columnheader"}
                style={[styles.cell, widths[column]]}
              >
                <Text selectable variant={line ? "detail" : "label"} style={{ textAlign: align[column] ?? "left" }}>
                  {drawSpans(spans)}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

function Blocks({ blocks, ink }: { blocks: Block[]; ink?: Ink }): ReactNode {
  const { inset, track } = usePalette();
  return blocks.map((block, index) => {
    switch (block.kind) {
      case "paragraph":
        return (
          <Text key={index} selectable ink={ink}>
            {drawSpans(block.spans)}
          </Text>
        );
      case "heading": {
        const depth = Math.min(block.depth, HEADINGS.length - 1);
        const style = index > 0 && styles.heading;
        return (
          <Text key={index} selectable variant={HEADINGS[depth]} heading={HEADING_LEVELS[depth]} style={style}>
            {drawSpans(block.spans)}
          </Text>
        );
      }
      case "list":
        return (
          <Column key={index} role="list" gap="sm">
            {block.items.map((item, place) => (
              <Row key={place} role="listitem" top>
                <Text aria-hidden={item.marker === "•"} ink={ink} style={styles.marker}>
                  {item.marker}
                </Text>
                <Column grow gap="sm">
                  <Blocks blocks={item.blocks} ink={ink} />
                </Column>
              </Row>
            ))}
          </Column>
        );
      case "quote":
        return (
          <Column key={index} style={styles.quote}>
            <Blocks blocks={block.blocks} ink="secondary" />
          </Column>
        );
      case "code":
        return (
          <Text
            key={index}
            selectable
            variant="detail"
            style={[styles.code, styles.listing, { backgroundColor: inset }]}
          >
            {block.text}
          </Text>
        );
      case "rule":
        return <View key={index} role="separator" style={[styles.ruled, { borderColor: track }]} />;
      case "table":
        return <TextTable key={index} {...block} />;
    }
  });
}

/**
 * An author's text, with one element for each paragraph, so that a screen reader can step through it.
 * Not in the barrel, because of its library's size.
 */
export const Markdown = memo(function Markdown({ text, plain, ink }: MarkdownProps): ReactElement | null {
  if (!text) return null;
  return (
    <Column>
      <Blocks blocks={plain ? readPlainText(text) : readMarkdown(text)} ink={ink} />
    </Column>
  );
});

const styles = StyleSheet.create({
  ...theme.emphasis,
  struck: { textDecorationLine: "line-through" },
  heading: { marginTop: theme.spacing.md },
  marker: { flexShrink: 0, minWidth: theme.spacing.lg, textAlign: "right" },
  quote: { paddingLeft: theme.spacing.md, borderLeftWidth: QUOTE_BAR, borderLeftColor: theme.colors.accent },
  listing: { padding: theme.spacing.md, borderRadius: theme.radius.field },
  scroller: { flexGrow: 0 },
  grow: { flexGrow: 1 },
  line: { flexDirection: "row" },
  titles: { borderRadius: theme.radius.mark },
  ruled: { borderBottomWidth: theme.sizes.line },
  cell: { padding: theme.spacing.sm },
});
