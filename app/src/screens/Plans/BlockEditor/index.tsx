import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Caption, Card, Stack } from '@/components/common';
import { blockErrors } from '@/store/plans/draft';
import type { Editing } from '@/store/plans/editing';
import type { SortableRow } from '../SortableList/DragList';
import { BlockHeading } from './BlockHeading';
import { BlockNotes } from './BlockNotes';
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
  if (!block) return null;
  const errors = blockErrors(block, saveTried);

  return (
    <Card padding="none" gap="none" style={dragged && styles.lifted}>
      <BlockHeading
        {...{ editing, id, index, startDrag }}
        title={block.title}
        minutes={block.minutes}
        badTitle={!!errors.title}
        badMinutes={!!errors.minutes}
      />
      <Stack gap="none" style={styles.body}>
        {fields.map(
          (field) =>
            errors[field] && (
              <Caption key={field} role="alert" tone="red" style={styles.fault}>
                {t(`plans.block.fault.${field}`, { error: errors[field] })}
              </Caption>
            ),
        )}
        <BlockNotes
          {...{ editing, id, index, open, reveal }}
          html={block.notesHtml}
          invalid={!!errors.notesHtml}
        />
      </Stack>
    </Card>
  );
});
