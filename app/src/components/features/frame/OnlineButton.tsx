import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Stack, Text } from '@/components/common';
import { useOnline } from '@/hooks/common/useOnline';

/** A button for what only the server can do. */
export function OnlineButton({
  style,
  disabled,
  ...button
}: ComponentProps<typeof Button>): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();

  return (
    <Stack gap="xs" style={style}>
      <Button {...button} disabled={disabled || !online} />
      {!online && (
        <Text variant="small" tone="muted" align="center">
          {t('common.needsConnection')}
        </Text>
      )}
    </Stack>
  );
}
