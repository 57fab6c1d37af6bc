import { limits } from '@inhopp/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ListCard, ListRow, Stack, Text, TextField, Title } from '@/components/common';
import { sizes } from '@/theme';

interface Props {
  pasted: string;
  onPaste: (text: string) => void;
  onPickFile: () => void;
}

export function ListSource({ pasted, onPaste, onPickFile }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Stack gap="xxs">
        <Title>{t('invites.source.title')}</Title>
        <Text tone="muted">{t('invites.source.text')}</Text>
      </Stack>
      <ListCard>
        <ListRow
          bold
          icon="spreadsheet"
          hue="green"
          title={t('invites.source.file')}
          detail={t('invites.source.formats', { rows: limits.staffListRows })}
          onPress={onPickFile}
        />
      </ListCard>
      <Card>
        <TextField
          multiline
          label={t('invites.source.paste')}
          placeholder={t('invites.source.example')}
          hint={t('invites.source.pasteHint')}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          value={pasted}
          onChangeText={onPaste}
          style={styles.rows}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ rows: { minHeight: sizes.field * 3 } });
