import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon, IconCircle, Row } from '@/components/common';
import type { Editing } from '@/store/plans/editing';
import { blockHue } from '@/theme';
import { InlineNumber, InlineTitle } from './InlineFields';
import { styles } from './styles';
import { useBlockField } from './useBlockField';

interface Props {
  editing: Editing;
  id: string;
  index: number;
  badTitle: boolean;
  badMinutes: boolean;
  startDrag: () => void;
}

type TitleProps = Pick<Props, 'editing' | 'id'> & { number: number; invalid: boolean };

function TitleField({ editing, id, number, invalid }: TitleProps): ReactElement {
  const { t } = useTranslation();

  return (
    <InlineTitle
      aria-label={t('plans.block.title', { number })}
      placeholder={t('plans.block.titlePlaceholder')}
      autoFocus={editing.state.addedId === id}
      invalid={invalid}
      value={useBlockField(editing, id, 'title')}
      onChangeText={(title) => editing.setBlock(id, { title })}
    />
  );
}

// react-native-web otherwise waits before it reports a press, and misses a quick drag.
const noPressDelay = { delayPressIn: 0 };

/** A block's handle, title and minutes, all usable without opening it. */
export const BlockHeading = memo(function BlockHeading({
  editing,
  index,
  badTitle,
  badMinutes,
  startDrag,
  id,
}: Props): ReactElement {
  const { t } = useTranslation();
  const number = index + 1;

  return (
    <Row gap="xs" style={styles.heading}>
      {/* Keyboards and screen readers have Move up and Move down. */}
      <Pressable
        {...noPressDelay}
        aria-hidden
        tabIndex={-1}
        testID="block-handle"
        onPressIn={startDrag}
        style={styles.handle}
      >
        <Icon name="drag" tone="muted" />
        <IconCircle text={number} hue={blockHue(index)} size="sm" />
      </Pressable>
      <TitleField {...{ editing, id, number }} invalid={badTitle} />
      <InlineNumber
        aria-label={t('plans.block.minutes', { number })}
        unit={t('plans.block.unit')}
        invalid={badMinutes}
        value={useBlockField(editing, id, 'minutes')}
        onChangeText={(minutes) => editing.setBlock(id, { minutes })}
      />
    </Row>
  );
});
