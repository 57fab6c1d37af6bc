import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Icon, Tappable } from '@/components/common';
import type { Editing } from '@/store/plans/editing';
import { previewNotes } from '@/utils/notes';
import { BlockActions } from './BlockActions';
import { NotesField } from './NotesField';
import { styles } from './styles';
import { useBlockField } from './useBlockField';

interface FoldProps {
  editing: Editing;
  id: string;
  index: number;
  html: string;
  open: boolean;
}

interface Props extends Omit<FoldProps, 'html'> {
  invalid: boolean;
  reveal: (position: number) => void;
}

const Fold = memo(function Fold({ editing, id, index, html, open }: FoldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Tappable
      aria-label={t('plans.block.more', { number: index + 1 })}
      aria-expanded={open}
      onPress={() => editing.toggleBlock(id)}
      style={styles.fold}
    >
      <Caption variant={open ? 'label' : 'caption'} numberOfLines={1} grow>
        {open ? t('plans.notes.label') : previewNotes(html) || t('plans.notes.add')}
      </Caption>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="muted" />
    </Tappable>
  );
});

/** The first line of a block's notes, which opens their editor and the block's actions. */
export const BlockNotes = memo(function BlockNotes({
  invalid,
  reveal,
  ...fold
}: Props): ReactElement {
  const { editing, id, index, open } = fold;
  const html = useBlockField(editing, id, 'notesHtml');

  return (
    <>
      <Fold {...fold} html={open ? '' : html} />
      {open && (
        <>
          <NotesField
            html={html}
            invalid={invalid}
            onChange={(notesHtml) => editing.setBlock(id, { notesHtml })}
            onCovered={() => reveal(index)}
          />
          <BlockActions editing={editing} index={index} />
        </>
      )}
    </>
  );
});
