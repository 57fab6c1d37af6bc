import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type GlyphName, Icon, Tappable } from '@/components/common';
import { toast } from '@/store/feedback';
import { LinkSheet } from './LinkSheet';
import type { NotesControls, NotesFormat } from './NotesInput/types';
import { styles } from './styles';

const formats: [NotesFormat, GlyphName][] = [
  ['bold', 'bold'],
  ['italic', 'italic'],
  ['bulletList', 'list-bullets'],
  ['orderedList', 'list-numbers'],
];

export const Toolbar = memo(function Toolbar({
  active,
  toggle,
  hasSelection,
  link,
  setLink,
}: NotesControls): ReactElement {
  const { t } = useTranslation();
  const [linking, setLinking] = useState(false);

  return (
    <View role="group" aria-label={t('plans.notes.toolbar')} style={styles.toolbar}>
      {formats.map(([format, icon]) => (
        <Tappable
          key={format}
          role="checkbox"
          aria-label={t(`plans.notes.${format}`)}
          aria-checked={!!active[format]}
          onPress={toggle[format]}
          style={[styles.tool, active[format] && styles.toolOn]}
        >
          <Icon name={icon} tone={active[format] ? 'blue' : 'default'} />
        </Tappable>
      ))}
      <Tappable
        aria-label={t('plans.notes.link')}
        onPress={() =>
          hasSelection || link ? setLinking(true) : toast.info(t('plans.notes.selectFirst'))
        }
        style={[styles.tool, !!link && styles.toolOn]}
      >
        <Icon name="link" tone={link ? 'blue' : 'default'} />
      </Tappable>
      {linking && <LinkSheet link={link} onChoose={setLink} onClose={() => setLinking(false)} />}
    </View>
  );
});
