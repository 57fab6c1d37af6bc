import { limits } from '@inhopp/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Caption, Card, ListCard, ListRow, SectionTitle } from '@/components/common';
import { GymPicker } from '@/components/features/directory/GymPicker';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useAction } from '@/hooks/forms/useAction';
import { useWideLayout } from '@/hooks/layout/useWideLayout';
import { shareSampleTimetable } from '@/store/timetable';
import { dotted } from '@/utils/dotted';

interface Props {
  gymId: string;
  fileName: string | undefined;
  onChangeGym: (gymId: string) => void;
  onPickFile: () => void;
}

const expectedColumns = [
  { name: 'day', icon: 'calendar', hue: 'blue' },
  { name: 'time', icon: 'clock', hue: 'orange' },
  { name: 'concept', icon: 'heart-pulse', hue: 'pink' },
  { name: 'more', icon: 'team', hue: 'teal' },
] as const;

export function FileStep({ gymId, fileName, onChangeGym, onPickFile }: Props): ReactElement {
  const { t } = useTranslation();
  const { adminGyms } = useDirectory();
  const canDrop = useWideLayout() && Platform.OS === 'web';
  const sample = useAction(shareSampleTimetable);
  const formats = t('timetable.file.formats', { megabytes: limits.timetableBytes / 1024 / 1024 });

  return (
    <>
      {adminGyms.length > 1 && (
        <Card gap="xs">
          <GymPicker admin asField value={gymId} onChange={onChangeGym} />
          <Caption>{t('timetable.file.gymHint')}</Caption>
        </Card>
      )}
      <ListCard>
        <ListRow
          bold
          icon="spreadsheet"
          hue="green"
          title={fileName ?? t('timetable.file.own')}
          detail={
            fileName
              ? t('timetable.file.another')
              : dotted(formats, canDrop && t('timetable.file.drop'))
          }
          onPress={onPickFile}
        />
        <ListRow
          bold
          icon="download"
          hue="purple"
          title={t('timetable.file.sample')}
          detail={t('timetable.file.sampleHint')}
          chevron={false}
          busy={sample.busy}
          onPress={() => sample.run()}
        />
      </ListCard>
      <SectionTitle title={t('timetable.file.eachRow')} />
      <ListCard>
        {expectedColumns.map(({ name, ...look }) => (
          <ListRow
            key={name}
            {...look}
            title={t(`timetable.file.${name}`)}
            detail={t(`timetable.file.${name}Example`)}
          />
        ))}
      </ListCard>
    </>
  );
}
