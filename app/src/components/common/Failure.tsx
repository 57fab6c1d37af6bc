import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from './Blank';

interface Props {
  /** What went wrong, in the user's words. */
  text?: string;
  offline?: boolean;
  busy?: boolean;
  onRetry: () => void;
}

export function Failure({ text, offline, busy, onRetry }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Blank
      icon={offline ? 'offline' : 'error'}
      hue={offline ? 'grey' : 'red'}
      title={t(offline ? 'common.needsConnection' : 'common.loadFailed')}
      text={text}
      action={{ label: t('common.retry'), icon: 'refresh', busy, onPress: onRetry }}
    />
  );
}
