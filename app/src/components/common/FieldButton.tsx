import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Hue } from '@/theme';
import { Field, fieldBox, type FieldProps } from './Field';
import { Icon, type GlyphName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface FieldButtonLook extends FieldProps {
  icon?: GlyphName;
  hue?: Hue;
  placeholder?: string;
  disabled?: boolean;
}

interface Props extends FieldButtonLook {
  text: string | undefined;
  dropdown?: boolean;
  onPress: () => void;
}

/** A field whose value is picked somewhere else, such as in a sheet. */
export function FieldButton({
  text,
  placeholder,
  icon,
  hue = 'grey',
  dropdown,
  disabled,
  onPress,
  ...field
}: Props): ReactElement {
  const { t } = useTranslation();
  const shown = text || placeholder || t('common.choose');

  return (
    <Field {...field}>
      <Tappable
        aria-label={`${field.label}: ${shown}`}
        disabled={disabled}
        onPress={onPress}
        style={fieldBox({ invalid: !!field.error, disabled })}
      >
        {icon && <Icon name={icon} tone={hue} />}
        <Text variant="input" tone={text ? 'default' : 'muted'} numberOfLines={2} grow>
          {shown}
        </Text>
        {dropdown && <Icon name="chevron-down" tone="muted" />}
      </Tappable>
    </Field>
  );
}
