import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, TextField } from '@/components/common';
import { linkFrom } from '@/utils/notes';

interface Props {
  link: string | undefined;
  /** An empty address removes the link. */
  onChoose: (address: string) => void;
  onClose: () => void;
}

export function LinkSheet({ link, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(link ?? '');
  const [tried, setTried] = useState(false);
  const address = linkFrom(typed);

  function choose(chosen: string): void {
    onClose();
    onChoose(chosen);
  }
  const save = (): void => (address ? choose(address) : setTried(true));

  return (
    <Sheet
      icon="link"
      title={t('plans.notes.link')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('plans.notes.saveLink')} onPress={save} />
          {!!link && (
            <Button
              variant="secondary"
              label={t('plans.notes.removeLink')}
              onPress={() => choose('')}
            />
          )}
        </>
      }
    >
      <TextField
        label={t('plans.notes.address')}
        autoFocus
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        value={typed}
        error={tried && !address ? t('plans.notes.badAddress') : undefined}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
