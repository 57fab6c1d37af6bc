import { conceptColors, conceptIcons } from '@inhopp/contract/choices';
import { suggestLook } from '@inhopp/contract/conceptLooks';
import type { Concept } from '@inhopp/contract/directory';
import { limits } from '@inhopp/contract/limits';
import { conceptInputSchema, type ConceptInput } from '@inhopp/contract/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/common';
import { FormSheet } from '@/components/features/frame/FormSheet';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useForm } from '@/hooks/forms/useForm';
import { toast } from '@/store/feedback';
import { saveConcept } from '@/store/gyms';
import { ConceptRemoval } from './Removal';
import { SwatchPicker } from './SwatchPicker';

interface Props {
  /** Without one, the sheet adds a concept, whose look follows its name until it is chosen. */
  concept?: Concept;
  onClose: () => void;
}

export function ConceptSheet({ concept, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { concepts, chainName } = useDirectory();
  const initial: ConceptInput = concept ?? { name: '' };
  const form = useForm({
    schema: conceptInputSchema,
    initial,
    fieldOf: { name_taken: 'name' },
    async onSubmit(input, idempotencyKey) {
      await saveConcept(concept, input, idempotencyKey);
      toast.success(concept ? t('common.saved') : t('gyms.added', { name: input.name }));
      onClose();
    },
  });
  const look = { ...suggestLook(form.values.name, concepts.length), ...form.values };

  return (
    <FormSheet
      form={form}
      icon={look.icon}
      hue={look.color}
      title={t(concept ? 'gyms.editConcept' : 'gyms.addConcept')}
      subtitle={t('gyms.conceptHint', { chain: chainName })}
      submitLabel={t(concept ? 'common.save' : 'common.add')}
      onClose={onClose}
    >
      <TextField
        {...form.field('name')}
        label={t('gyms.name')}
        limit={limits.conceptName}
        autoFocus={!concept}
        returnKeyType="done"
      />
      <SwatchPicker
        label={t('gyms.color')}
        options={conceptColors.map((hue) => ({ value: hue, hue, label: t(`gyms.colors.${hue}`) }))}
        value={look.color}
        onChange={(color) => form.set({ color })}
      />
      <SwatchPicker
        label={t('gyms.icon')}
        options={conceptIcons.map((icon) => ({
          value: icon,
          icon,
          hue: look.color,
          label: t(`gyms.icons.${icon}`),
        }))}
        value={look.icon}
        onChange={(icon) => form.set({ icon })}
      />
      {concept && <ConceptRemoval concept={concept} onDone={onClose} />}
    </FormSheet>
  );
}
