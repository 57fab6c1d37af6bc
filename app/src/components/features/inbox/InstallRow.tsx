import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/components/common';
import { useInstallOffer } from '@/services/homeScreen';

export function InstallRow(): ReactElement | undefined {
  const { t } = useTranslation();
  const install = useInstallOffer();

  return (
    install && (
      <ListCard>
        <ListRow
          bold
          icon="download"
          hue="teal"
          title={t('reach.install.title')}
          detail={t('reach.install.detail')}
          onPress={install}
        />
      </ListCard>
    )
  );
}
