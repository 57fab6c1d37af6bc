import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Caption, Card, Icon, Stack, Tappable } from '@/components/common';
import { blockErrors } from '@/store/plans/draft';
import type { Editing } from '@/store/plans/editing';
import { previewNotes } from '@/utils/notes';
import { NotesField } from '../NotesField';
import type { SortableRow } from '../SortableList/DragList';
import { BlockActions } from './BlockActions';
import { BlockHeading } from './BlockHeading';
import { styles } from './styles';

interface Props extends SortableRow {
  editing: Editing;
  reveal: (position: number) => void;
}

const fields = ['title', 'minutes', 'notesHtml'] as const;

export const BlockEditor = memo(function BlockEditor({
  id,
  editing,
  startDrag,
  dragged,
  reveal,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { block, index, open, saveTried } = useStore(
    editing.store,
    useShallow(({ draft, openId, saveTried }) => {
      const index = draft.blocks.findIndex((each) => each.id === id);
      return { block: draft.blocks[index], index, open: openId === id, saveTried };
    }),
  );
  const foldedNotes = open ? '' : (block?.notesHtml ?? '');
  const preview = useMemo(() => previewNotes(foldedNotes), [foldedNotes]);
  if (!block) return null;
  const errors = blockErrors(block, saveTried);

  return (
    <Card padding="none" gap="none" style={dragged && styles.lifted}>
      <BlockHeading {...{ editing, block, index, errors, startDrag }} />
      <Stack gap="none" style={styles.body}>
        {fields.map(
          (field) =>
            errors[field] && (
              <Caption key={field} role="alert" tone="red">
                {t(`plans.block.fault.${field}`, { error: errors[field] })}
              </Caption>
            ),
        )}
        <Tappable
          aria-label={t('plans.block.more', { number: index + 1 })}
          aria-expanded={open}
          onPress={() => editing.toggleBlock(id)}
          style={styles.fold}
        >
          <Caption variant={open ? 'label' : 'caption'} numberOfLines={1} grow>
            {open ? t('plans.notes.label') : preview || t('plans.notes.add')}
          </Caption>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="muted" />
        </Tappable>
        {open && (
          <>
            <NotesField
              html={block.notesHtml}
              invalid={!!errors.notesHtml}
              onChange={(notesHtml) => editing.setBlock(id, { notesHtml })}
              onCovered={() => reveal(index)}
            />
            <BlockActions editing={editing} index={index} />
          </>
        )}
      </Stack>
    </Card>
  );
});
