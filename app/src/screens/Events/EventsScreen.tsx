import { runsGym } from '@inhopp/contract/rights';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow, Fab } from '@/components/common';
import { Loaded, Page } from '@/components/features/frame';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useUpcomingEvents } from '@/hooks/planning/useEvents';
import type { RouteProps } from '@/navigation/types';
import { useMe } from '@/store/signIn';
import { EventCard } from './EventCard';

export function EventsScreen({ navigation }: RouteProps<'Events'>): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { myGyms } = useDirectory();
  const query = useUpcomingEvents();
  const [chosenGymId, chooseGym] = useState<string | null>(null);
  const gymId = myGyms.find(({ id }) => id === chosenGymId)?.id;
  const isAdmin = gymId ? runsGym(me, gymId) : me.role === 'admin';
  const data = query.data?.filter((event) => !gymId || event.gymId === gymId);

  return (
    <Page
      onRefresh={query.refresh}
      fab={
        isAdmin && (
          <Fab
            label={t('events.add')}
            onPress={() => navigation.navigate('EventForm', { gymId })}
          />
        )
      }
      belowHeader={
        myGyms.length > 1 && (
          <ChipRow
            label={t('gyms.gym')}
            value={gymId ?? null}
            onChange={chooseGym}
            options={[
              { value: null, label: t('common.all') },
              ...myGyms.map(({ id, name }) => ({ value: id, label: name })),
            ]}
          />
        )
      }
    >
      <Loaded
        query={{ ...query, data }}
        empty={{
          icon: 'event',
          hue: 'pink',
          title: t('events.none'),
          text: t(isAdmin ? 'events.noneForAdmin' : 'events.noneForCoach'),
        }}
      >
        {(events) =>
          events.map((event) => (
            <EventCard
              key={event.id}
              event={event}
              onEdit={
                runsGym(me, event.gymId)
                  ? () => navigation.navigate('EventForm', { id: event.id })
                  : undefined
              }
            />
          ))
        }
      </Loaded>
    </Page>
  );
}
