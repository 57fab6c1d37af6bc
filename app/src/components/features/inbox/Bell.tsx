import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common';
import { unreadNotices } from '@/store/inbox';
import { useResource } from '@/store/loader';

export const Bell = memo(function Bell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useResource(unreadNotices).data?.unread ?? 0;

  return (
    <IconButton
      icon="bell"
      hue="blue"
      count={count}
      label={count ? `${t('titles.Inbox')}, ${t('frame.unread', { count })}` : t('titles.Inbox')}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
});
