import { tokenize } from 'linkifyjs';
import { type ComponentProps, memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { linkTo } from '@/utils/linkTo';
import { Text } from './Text';

const openable = /^(https?|mailto):/i;

interface Props extends Pick<ComponentProps<typeof Text>, 'tone' | 'selectable'> {
  text: string;
}

/** A user's text, in which web and email addresses can be opened. */
export const LinkedText = memo(function LinkedText({ text, ...props }: Props): ReactElement | null {
  if (!text) return null;
  const linkTone = props.tone === 'inverse' ? 'inverse' : 'blue';

  return (
    <Text {...props}>
      {tokenize(text).map((token, index) => {
        const href = token.toHref('https');
        if (!token.isLink || !openable.test(href)) return token.toString();
        return (
          <Text key={index} {...linkTo(href)} tone={linkTone} style={styles.link}>
            {token.toString()}
          </Text>
        );
      })}
    </Text>
  );
});

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
