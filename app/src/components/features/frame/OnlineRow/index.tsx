import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common';
import { useOnline } from '@/hooks/useOnline';

/** A row for what only the server can do. */
export function OnlineRow(row: ComponentProps<typeof ListRow>): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();

  return (
    <ListRow
      {...row}
      disabled={row.disabled || !online}
      detail={online ? row.detail : t('common.needsConnection')}
    />
  );
}
