import { limits } from '@inhopp/contract/limits';
import { type ReactElement, type RefObject, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Button, Caption, Stack } from '@/components/common';
import type { Editing } from '@/store/plans/editing';
import { BlockEditor } from '../BlockEditor';
import { SortableList } from '../SortableList';
import type { SortableHandle, SortableRow } from '../SortableList/DragList';

interface Props {
  editing: Editing;
  listRef: RefObject<SortableHandle | null>;
  /** Scrolls with the blocks. */
  header: ReactElement;
}

export function BlockList({ editing, listRef, header }: Props): ReactElement {
  const { t } = useTranslation();
  const ids = useStore(
    editing.store,
    useShallow(({ draft }) => draft.blocks.map(({ id }) => id)),
  );
  const full = ids.length >= limits.blocks;

  const reveal = useCallback((position: number) => listRef.current?.reveal(position), [listRef]);
  const drawRow = useCallback(
    (row: SortableRow) => <BlockEditor {...row} editing={editing} reveal={reveal} />,
    [editing, reveal],
  );

  return (
    <SortableList
      ref={listRef}
      ids={ids}
      drawRow={drawRow}
      onMove={(from, to) => editing.moveBlock(from, to)}
      header={header}
      footer={
        <Stack gap="xs">
          <Button
            variant="secondary"
            icon="add"
            label={t('plans.block.add')}
            disabled={full}
            onPress={() => editing.addBlock()}
          />
          <Caption align="center">
            {full && t('plans.block.tooMany', { limit: limits.blocks })}
          </Caption>
        </Stack>
      }
    />
  );
}
