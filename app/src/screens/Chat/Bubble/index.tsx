import type { Message } from '@inhopp/contract/chat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Avatar, Caption, Icon, Text } from '@/components/common';
import { LinkedText } from '@/components/common/LinkedText';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import { mayDelete } from '@/store/chat/rules';
import { useMe } from '@/store/signIn';
import { personHue } from '@/theme';
import { Thumbnail } from './ChatImage';
import { styles } from './styles';

interface Props {
  message: Message;
  startsRun: boolean;
  onOptions: () => void;
  onOpenImage: () => void;
}

export function Bubble({ message, startsRun, onOptions, onOpenImage }: Props): ReactElement {
  const { senderId, text, imageId, imageSize, erased, createdAt } = message;
  const { t } = useTranslation();
  const me = useMe();
  const { personName, homeZone } = useDirectory();
  const [pointedAt, setPointedAt] = useState(false);
  const time = useDateWords().time(createdAt, homeZone);
  const name = personName(senderId);
  const mine = senderId === me.id;
  const openOptions = text || mayDelete(me, message) ? onOptions : undefined;

  return (
    <View
      onPointerEnter={() => setPointedAt(true)}
      onPointerLeave={() => setPointedAt(false)}
      style={[styles.row, mine && styles.myRow]}
    >
      {!mine && (
        <View style={styles.avatar}>{startsRun && <Avatar id={senderId} name={name} />}</View>
      )}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={openOptions}
        style={[
          styles.bubble,
          mine && styles.mine,
          erased && styles.erased,
          !!imageId && styles.withImage,
        ]}
      >
        {startsRun && !mine && (
          <Caption>
            <Text bold tone={personHue(senderId)}>
              {name}
            </Text>{' '}
            {time}
          </Caption>
        )}
        {imageId && imageSize && (
          <Thumbnail
            id={imageId}
            size={imageSize}
            label={t('chat.image.from', { name })}
            onPress={onOpenImage}
            onLongPress={openOptions}
          />
        )}
        {erased ? (
          <Text tone="muted">{t('chat.erased')}</Text>
        ) : (
          <LinkedText text={text} tone={mine ? 'inverse' : 'default'} />
        )}
      </Pressable>
      <View style={styles.aside}>
        {openOptions && pointedAt ? (
          <Icon name="menu" tone="muted" />
        ) : (
          mine && startsRun && <Caption>{time}</Caption>
        )}
        {/* Opens the options for a mouse, a keyboard and a screen reader. */}
        {openOptions && (
          <Pressable
            role="button"
            aria-label={t('chat.options', { name, time })}
            onPress={openOptions}
            onFocus={() => setPointedAt(true)}
            onBlur={() => setPointedAt(false)}
            style={styles.options}
          />
        )}
      </View>
    </View>
  );
}
