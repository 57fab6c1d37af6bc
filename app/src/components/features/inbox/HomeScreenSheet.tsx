import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Steps, Text } from '@/components/common';
import { UntilThen } from './UntilThen';

/** An iPhone has no button that a page could offer for this. */
export function HomeScreenSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      icon="bell"
      title={t('inbox.ask.title')}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('reach.homeScreen.later')} onPress={onClose} />}
    >
      <Text>{t('reach.homeScreen.why')}</Text>
      <Steps
        steps={[
          { text: t('reach.homeScreen.share'), icon: 'share' },
          { text: t('reach.homeScreen.add'), icon: 'add-box' },
          { text: t('reach.homeScreen.allow'), icon: 'bell' },
        ]}
      />
      <UntilThen />
    </Sheet>
  );
}
