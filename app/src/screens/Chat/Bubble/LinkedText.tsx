import { tokenize } from 'linkifyjs';
import { memo, type ReactElement } from 'react';
import { Text } from '@/components/common';
import { linkTo } from '@/utils/linkTo';
import { styles } from './styles';

const openable = /^(https?|mailto):/i;

interface Props {
  text: string;
  mine: boolean;
}

/** A message's text, in which web and email addresses can be opened. */
export const LinkedText = memo(function LinkedText({ text, mine }: Props): ReactElement | null {
  if (!text) return null;

  return (
    <Text tone={mine ? 'inverse' : 'default'}>
      {tokenize(text).map((token, index) => {
        const href = token.toHref('https');
        if (!token.isLink || !openable.test(href)) return token.toString();
        return (
          <Text key={index} {...linkTo(href)} tone={mine ? 'inverse' : 'blue'} style={styles.link}>
            {token.toString()}
          </Text>
        );
      })}
    </Text>
  );
});
