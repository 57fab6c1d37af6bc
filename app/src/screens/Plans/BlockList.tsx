import { limits } from '@inhopp/contract/limits';
import { memo, type ReactElement, type RefObject, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Button, Caption, Stack } from '@/components/common';
import type { Editing } from '@/store/plans/editing';
import { BlockEditor } from './BlockEditor';
import { PlanDetails } from './PlanDetails';
import { PlanNotice } from './PlanNotice';
import { SortableList } from './SortableList';
import type { SortableHandle, SortableRow } from './SortableList/DragList';

interface Props {
  editing: Editing;
  listRef: RefObject<SortableHandle | null>;
}

/** The editor's scrolling body: the plan's details, then its blocks. */
export const BlockList = memo(function BlockList({ editing, listRef }: Props): ReactElement {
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
      header={
        <Stack>
          <PlanNotice />
          <PlanDetails editing={editing} />
        </Stack>
      }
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
});
