import type { Message } from '@inhopp/contract/chat';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Loading, Notice, Row, Text } from '@/components/common';
import { Layer } from '@/components/common/Sheet/Layer';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useOnline } from '@/hooks/common/useOnline';
import { chatImages } from '@/store/chat/images';
import { explain } from '@/store/failures';
import { useHeld, useResource } from '@/store/loader';
import { sizes } from '@/theme';
import { fitWithin } from '@/utils/fitWithin';
import { Pannable } from './Pannable';
import { styles, zoom } from './styles';

interface Props {
  message: Message;
  onClose: () => void;
}

export function ImageViewer({ message, onClose }: Props): ReactElement {
  const { imageId: id, imageSize, senderId } = message;
  const { t } = useTranslation();
  const online = useOnline();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [zoomed, setZoomed] = useState(false);
  const full = useResource(chatImages, id ? { id, size: 'full' } : null);
  const thumbnail = useHeld(chatImages, id ? { id, size: 'thumbnail' } : null);
  const label = t('chat.image.from', { name: useDirectory().personName(senderId) });

  useEffect(() => Keyboard.dismiss(), []);

  const uri = full.data ?? thumbnail;
  const stage = { width, height: height - top - bottom - sizes.header };
  const fitted = fitWithin(imageSize ?? stage, stage);
  const scale = zoomed ? zoom : 1;
  const trouble = online ? full.error && explain(full.error) : t('common.needsConnection');

  return (
    <Layer label={label} onClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.backdrop, { paddingTop: top, paddingBottom: bottom }]}>
        <Row gap="xs" style={[styles.bar, { marginLeft: left, marginRight: right }]}>
          <Text variant="strong" tone="inverse" numberOfLines={1} grow>
            {label}
          </Text>
          <IconButton
            icon={zoomed ? 'zoom-out' : 'zoom-in'}
            label={t(zoomed ? 'chat.image.zoomOut' : 'chat.image.zoomIn')}
            onPress={() => setZoomed(!zoomed)}
          />
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <Pannable {...stage}>
          {uri ? (
            <Image
              accessible
              aria-label={message.text || label}
              source={{ uri }}
              style={{ width: fitted.width * scale, height: fitted.height * scale }}
            />
          ) : (
            !trouble && <Loading spinner />
          )}
        </Pannable>
        {!full.data && !!trouble && (
          <View style={[styles.trouble, { bottom }]}>
            <Notice
              kind="neutral"
              text={trouble}
              action={{ label: t('common.retry'), onPress: full.refresh }}
            />
          </View>
        )}
      </View>
    </Layer>
  );
}
