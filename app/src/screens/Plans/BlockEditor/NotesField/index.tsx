import { limits } from '@inhopp/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/common';
import { counterOf, fieldBox } from '@/components/common/Field';
import { NotesInput } from './NotesInput';
import type { NotesInputProps } from './NotesInput/types';
import { styles } from './styles';
import { Toolbar } from './Toolbar';

interface Props extends Pick<NotesInputProps, 'onChange' | 'onCovered'> {
  html: string;
  invalid: boolean;
}

const emptyDocument = '<p></p>';

/** A block's rich-text notes, with their toolbar. */
export function NotesField({ html, invalid, onChange, onCovered }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t('plans.notes.label');

  return (
    <Field label={label} hideLabel counter={counterOf(html, limits.blockNotes)}>
      <NotesInput
        initialHtml={html}
        label={label}
        placeholder={t('plans.notes.placeholder')}
        onChange={(written) => onChange(written === emptyDocument ? '' : written)}
        onCovered={onCovered}
      >
        {(surface, controls) => (
          <View style={[fieldBox({ focused: controls.focused, invalid }), styles.box]}>
            {surface}
            <Toolbar {...controls} />
          </View>
        )}
      </NotesInput>
    </Field>
  );
}
