import { limits } from '@inhopp/contract/limits';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { IconButton, Row } from '@/components/common';
import { toast } from '@/store/feedback';
import type { Editing } from '@/store/plans/editing';
import { styles } from './styles';

export const BlockActions = memo(function BlockActions({
  editing,
  index,
}: {
  editing: Editing;
  index: number;
}): ReactElement {
  const { t } = useTranslation();
  const count = useStore(editing.store, ({ draft }) => draft.blocks.length);
  const sayFull = (): void => toast.error(t('plans.block.tooMany', { limit: limits.blocks }));

  function moveTo(position: number): void {
    editing.moveBlock(index, position);
    AccessibilityInfo.announceForAccessibility(
      t('plans.block.moved', { number: position + 1, count }),
    );
  }

  function remove(): void {
    const undo = editing.removeBlock(index);
    if (!undo) return toast.error(t('plans.block.tooFew'));
    toast.info(t('plans.block.removed'), {
      action: { label: t('plans.block.undo'), onPress: () => undo() || sayFull() },
    });
  }

  return (
    <Row gap="xs" style={styles.actions}>
      <Row gap="xs" grow>
        <IconButton
          hue="blue"
          icon="arrow-up"
          label={t('plans.block.moveUp')}
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <IconButton
          hue="blue"
          icon="arrow-down"
          label={t('plans.block.moveDown')}
          disabled={index === count - 1}
          onPress={() => moveTo(index + 1)}
        />
      </Row>
      <IconButton
        hue="purple"
        icon="copy"
        label={t('plans.block.duplicate')}
        onPress={() => editing.duplicateBlock(index) || sayFull()}
      />
      <IconButton hue="red" icon="delete" label={t('plans.block.remove')} onPress={remove} />
    </Row>
  );
});
