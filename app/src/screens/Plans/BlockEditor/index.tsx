import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Caption, Card, Stack } from '@/components/common';
import { blockErrors, type DraftBlock } from '@/store/plans/draft';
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

interface CardProps extends Props {
  index: number;
  open: boolean;
  errors: ReturnType<typeof blockErrors>;
}

const BlockCard = memo(function BlockCard(props: CardProps): ReactElement {
  const { editing, id, index, open, errors, startDrag, dragged, reveal } = props;
  const { t } = useTranslation();
  const faulty = fields.filter((field) => errors[field]);

  return (
    <Card padding="none" gap="none" style={dragged && styles.lifted}>
      <BlockHeading
        {...{ editing, id, index, startDrag }}
        badTitle={!!errors.title}
        badMinutes={!!errors.minutes}
      />
      <Stack gap="none" style={styles.body}>
        {faulty.map((field) => (
          <Caption key={field} role="alert" tone="red" style={styles.fault}>
            {t(`plans.block.fault.${field}`, { error: errors[field] })}
          </Caption>
        ))}
        <BlockNotes {...{ editing, id, index, open, reveal }} invalid={!!errors.notesHtml} />
      </Stack>
    </Card>
  );
});

export const BlockEditor = memo(function BlockEditor(props: Props): ReactElement | undefined {
  const { block, saveTried, ...place } = useStore(
    props.editing.store,
    useShallow(({ draft, openId, saveTried }) => {
      const index = draft.blocks.findIndex(({ id }) => id === props.id);
      return { block: draft.blocks[index], index, open: openId === props.id, saveTried };
    }),
  );
  // The same errors keep their identity, so that a letter redraws only its field.
  const errorsOf = useShallow((typed: DraftBlock) => blockErrors(typed, saveTried));

  return block && <BlockCard {...props} {...place} errors={errorsOf(block)} />;
});
