import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field, IconButton, Row } from '@/components/common';
import { useCopy } from '@/hooks/common/useCopy';
import { colors, radii, spacing } from '@/theme';

interface Props {
  label: string;
  /** What is copied. The children show it. */
  value: string;
  children: ReactNode;
}

export function CopyRow({ label, value, children }: Props): ReactElement {
  const { t } = useTranslation();
  const copy = useCopy();

  return (
    <Field label={label}>
      <Row gap="xs" style={styles.well}>
        {children}
        <IconButton
          plain
          icon="copy"
          hue="blue"
          label={`${t('common.copy')}: ${label}`}
          onPress={() => copy(value)}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  well: {
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.well,
  },
});
