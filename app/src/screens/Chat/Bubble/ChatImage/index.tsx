import type { ImageSize } from '@inhopp/contract/chat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Caption, Icon, Tappable } from '@/components/common';
import { chatImages } from '@/store/chat/images';
import type { Picture } from '@/store/chat/pictures';
import { useResource } from '@/store/loader';
import { frameFor, styles } from './styles';

interface ThumbnailProps {
  id: string;
  size: ImageSize;
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
}

export function Thumbnail({ id, size, label, onPress, onLongPress }: ThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const { data: uri, error, refresh } = useResource(chatImages, { id, size: 'thumbnail' });

  return (
    <Tappable
      aria-label={error ? `${label}, ${t('common.retry')}` : label}
      onPress={error ? refresh : onPress}
      onLongPress={onLongPress}
      style={frameFor(size)}
    >
      {uri ? (
        <Image alt="" source={{ uri }} style={styles.image} />
      ) : (
        <Icon name={error ? 'refresh' : 'image'} size="lg" tone="muted" />
      )}
      {error && <Caption>{t('common.retry')}</Caption>}
    </Tappable>
  );
}

interface UploadingProps {
  picture: Picture;
  /** From 0 to 1. */
  progress?: number;
}

export function UploadingImage({ picture, progress }: UploadingProps): ReactElement {
  const { t } = useTranslation();
  const percent = Math.round((progress ?? 0) * 100);

  return (
    <View style={frameFor(picture)}>
      <Image aria-label={t('chat.image.name')} source={{ uri: picture.uri }} style={styles.image} />
      {progress !== undefined && (
        <View
          accessible
          role="progressbar"
          aria-label={t('chat.image.uploading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.progress, { width: `${percent}%` }]} />
        </View>
      )}
    </View>
  );
}
