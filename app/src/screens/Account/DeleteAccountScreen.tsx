import { deletionSchema, deletionWord } from '@inhopp/contract/account';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView, TextInput } from 'react-native';
import { Blank, Card, Notice, TextField } from '@/components/common';
import { CurrentPasswordField } from '@/components/features/account/CurrentPasswordField';
import { Loaded, OnlineButton, Page } from '@/components/features/frame';
import { useForm } from '@/hooks/forms/useForm';
import type { RouteProps } from '@/navigation/types';
import { deleteAccount, deletionPreview } from '@/store/account';
import { useResource } from '@/store/loader';
import { DeletionSummary } from './DeletionSummary';

export function DeleteAccountScreen({ navigation }: RouteProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const preview = useResource(deletionPreview);
  const scroller = useRef<ScrollView>(null);
  const passwordField = useRef<TextInput>(null);
  const form = useForm({
    schema: deletionSchema,
    initial: { confirmation: '', password: '' },
    fieldOf: { wrong_password: 'password' },
    onSubmit: deleteAccount,
  });

  async function submit(): Promise<void> {
    // On a small phone, the fields and their errors lie below the summary.
    if (!(await form.submit())) scroller.current?.scrollToEnd();
  }

  const footer = preview.data?.lastAdminOf === null && (
    <>
      {!!form.error && (
        <Notice kind="error" title={t('account.deletion.failed')} text={form.error} />
      )}
      <OnlineButton
        variant="danger"
        label={t('account.deletion.submit')}
        busy={form.busy}
        onPress={submit}
      />
    </>
  );

  return (
    <Page footer={footer} scrollRef={scroller}>
      <Loaded query={preview}>
        {({ futureSessions, lastAdminOf: gym }) =>
          gym ? (
            <Blank
              icon="admin"
              hue="purple"
              title={t('refusals.last_admin', { gym })}
              text={t('account.deletion.lastAdmin')}
              action={{ label: t('titles.Coaches'), onPress: () => navigation.navigate('Coaches') }}
            />
          ) : (
            <>
              <DeletionSummary futureSessions={futureSessions} />
              <Card gap="md" animated>
                <TextField
                  label={t('account.deletion.typeWord', { word: deletionWord })}
                  value={form.values.confirmation}
                  onChangeText={(typed) => form.set({ confirmation: typed.trim() })}
                  error={
                    form.errors.confirmation &&
                    t('account.deletion.wrongWord', { word: deletionWord })
                  }
                  autoCapitalize="characters"
                  autoComplete="off"
                  autoCorrect={false}
                  next={passwordField}
                />
                <CurrentPasswordField
                  {...form.field('password')}
                  ref={passwordField}
                  returnKeyType="done"
                />
              </Card>
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
