import type { HoursQuery } from '@inhopp/contract/hours';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '@/components/features/frame';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useAction } from '@/hooks/forms/useAction';
import { shareHours } from '@/store/hours';

export function ExportButton({
  scope,
  compact,
}: {
  scope: HoursQuery;
  compact?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { gym, chainName } = useDirectory();
  const place = scope.gymId ? gym(scope.gymId).name : chainName;
  const name = [t('hours.fileName'), place.slice(0, 40), scope.from, scope.to]
    .join('-')
    .replace(/[^\p{L}\p{N}]+/gu, '-');
  const { run, busy } = useAction(() => shareHours(scope, `${name}.xlsx`));

  return (
    <OnlineButton
      compact={compact}
      icon="download"
      label={t('hours.export')}
      busy={busy}
      onPress={run}
    />
  );
}
