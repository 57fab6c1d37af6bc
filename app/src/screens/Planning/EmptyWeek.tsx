import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '@/components/common';
import type { RouteProps } from '@/navigation/types';
import type { WeekFilter } from '@/utils/planningWeek';

interface Props {
  filter: WeekFilter;
  onShowAll: () => void;
  /** Given for an admin. */
  onImport?: () => void;
}

export function EmptyWeek({ filter, onShowAll, onImport }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gymId } = useRoute<RouteProps<'Planning'>['route']>().params ?? {};
  const openCopy = (): void => navigation.navigate('CopyWeek', { gymId });

  if (filter !== 'all') {
    return (
      <Blank
        icon="check-circle"
        hue="green"
        title={t(`planning.none.${filter}`)}
        action={{ variant: 'secondary', label: t('planning.showAll'), onPress: onShowAll }}
      />
    );
  }
  return (
    <Blank
      icon="planning-fill"
      hue="teal"
      title={t('planning.none.all')}
      text={t(onImport ? 'planning.emptyForAdmin' : 'planning.emptyForCoach')}
      action={
        onImport && { variant: 'secondary', label: t('titles.ImportTimetable'), onPress: onImport }
      }
      otherAction={onImport && { label: t('titles.CopyWeek'), onPress: openCopy }}
    />
  );
}
