import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common';
import { useOnline } from '@/hooks/common/useOnline';

/** A row for what only the server can do. */
export function OnlineRow(row: ComponentProps<typeof ListRow>): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();

  if (online) return <ListRow {...row} />;
  // The reason takes the pill's place, as a small phone has no room for both.
  return <ListRow {...row} disabled detail={t('common.needsConnection')} trailing={null} />;
}
