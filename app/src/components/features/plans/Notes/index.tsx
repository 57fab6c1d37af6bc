import { useFonts } from 'expo-font';
import { memo, type ReactElement } from 'react';
import { Row, Stack, Text } from '@/components/common';
import { italicFontFiles } from '@/theme';
import { linkTo } from '@/utils/linkTo';
import { readNotes, type Run } from '@/utils/notes';
import { indentedBy, styles } from './styles';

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

/** A block's notes, to read. */
export const Notes = memo(function Notes({ html }: { html: string }): ReactElement | null {
  const [italicsLoaded] = useFonts(italicFontFiles);
  const paragraphs = readNotes(html);
  if (!paragraphs.length) return null;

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
            <Text tone="muted" style={styles.marker}>
              {marker}
            </Text>
          )}
          <Text tone="muted" grow>
            {runs.map(drawRun)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
});
