import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Hue } from '@/theme';
import { Button } from './Button';
import type { GlyphName } from './Icon';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  visible?: boolean;
  title: string;
  /** What will happen. */
  text?: string;
  icon?: GlyphName;
  hue?: Hue;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Why the action failed. */
  error?: string | null;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  text,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  disabled,
  error,
  onConfirm,
  children,
  ...sheet
}: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      icon={danger ? 'warning' : 'question'}
      hue={danger ? 'red' : 'blue'}
      {...sheet}
      footer={
        <>
          <Notice kind="error" text={error} />
          <Button
            variant={danger ? 'danger' : 'main'}
            label={confirmLabel}
            busy={busy}
            disabled={disabled}
            onPress={onConfirm}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            disabled={busy}
            onPress={sheet.onClose}
          />
        </>
      }
    >
      {!!text && <Text>{text}</Text>}
      {children}
    </Sheet>
  );
}
