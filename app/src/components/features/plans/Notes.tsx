import { useFonts } from 'expo-font';
import { memo, type ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Row, Stack, Text } from '@/components/common';
import { fonts, hues, italicFontFiles, spacing } from '@/theme';
import { linkTo } from '@/utils/linkTo';
import { readNotes, type Paragraph, type Run } from '@/utils/notes';

// Deeper than this, a small phone would have no width left for the text.
const deepest = 4;

const indentedBy = (depth: number): ViewStyle | false =>
  depth > 1 && { paddingLeft: (Math.min(depth, deepest) - 1) * spacing.md };

function drawRun({ text, bold, italic, link }: Run, index: number): ReactElement | string {
  if (!bold && !italic && !link) return text;
  return (
    <Text
      key={index}
      {...(link && linkTo(link))}
      bold={bold}
      style={[italic && (bold ? styles.boldItalic : styles.italic), !!link && styles.link]}
    >
      {text}
    </Text>
  );
}

/** The prefix starts the first line, or gets a line of its own above a list. */
function ledBy(lead: string, paragraphs: Paragraph[]): Paragraph[] {
  const [first, ...rest] = paragraphs;
  if (first?.depth === 0)
    return [{ ...first, runs: [{ text: `${lead} · ` }, ...first.runs] }, ...rest];
  return [{ depth: 0, afterBlankLine: false, runs: [{ text: lead }] }, ...paragraphs];
}

interface Props {
  html: string;
  /** The time at which the block begins. */
  lead?: string;
  /** White, and to be read at a distance. A link is then plain text, which no stray touch opens. */
  size?: 'large' | 'huge';
}

/** A block's notes, to read. */
export const Notes = memo(function Notes({ html, lead, size }: Props): ReactElement | null {
  const [italicsLoaded] = useFonts(italicFontFiles);
  const paragraphs = lead ? ledBy(lead, readNotes(html)) : readNotes(html);
  if (!paragraphs.length) return null;
  const look = size ? ({ variant: size, tone: 'inverse' } as const) : ({ tone: 'muted' } as const);

  // A phone keeps the font that text was first drawn in.
  return (
    <Stack key={String(italicsLoaded)} gap="xxs">
      {paragraphs.map(({ depth, marker, afterBlankLine, runs }, index) => (
        <Row
          key={index}
          gap="none"
          align="start"
          style={[indentedBy(depth), afterBlankLine && styles.apart]}
        >
          {depth > 0 && (
            <Text {...look} style={[styles.marker, size && styles.largeMarker]}>
              {marker}
            </Text>
          )}
          <Text {...look} grow>
            {runs.map((run, at) => drawRun(size ? { ...run, link: undefined } : run, at))}
          </Text>
        </Row>
      ))}
    </Stack>
  );
});

const styles = StyleSheet.create({
  italic: { fontFamily: fonts.italic },
  boldItalic: { fontFamily: fonts.boldItalic },
  link: { color: hues.blue.fill, textDecorationLine: 'underline' },
  apart: { marginTop: spacing.sm },
  marker: { flexShrink: 0, minWidth: spacing.md, paddingRight: spacing.xs },
  largeMarker: { paddingRight: spacing.list },
});
