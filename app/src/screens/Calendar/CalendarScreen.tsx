import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SelectField } from '@/components/common';
import { Explainer } from '@/components/features/account/Explainer';
import { Loaded, OnlineButton, Page } from '@/components/features/frame';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useAction } from '@/hooks/forms/useAction';
import { calendarLinks, makeCalendarLink } from '@/store/calendarLinks';
import { useResource } from '@/store/loader';
import { LinkDetails } from './LinkDetails';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const { adminGyms } = useDirectory();
  const query = useResource(calendarLinks);
  const make = useAction(makeCalendarLink);
  const [chosen, setChosen] = useState('mine');
  const gym = adminGyms.find(({ id }) => id === chosen);
  const gymId = gym?.id ?? null;
  const link = query.data?.find((each) => each.gymId === gymId);

  return (
    <Page
      footer={
        query.data &&
        !link && (
          <OnlineButton
            icon="link"
            label={t('calendar.make')}
            busy={make.busy}
            onPress={() => make.run(gymId)}
          />
        )
      }
    >
      {adminGyms.length > 0 && (
        <SelectField
          label={t('calendar.which')}
          icon="calendar"
          hue="teal"
          options={[
            { value: 'mine', label: t('titles.MySessions') },
            ...adminGyms.map(({ id, name }) => ({
              value: id,
              label: t('calendar.gym.option', { gym: name }),
            })),
          ]}
          value={gymId ?? 'mine'}
          onChange={setChosen}
        />
      )}
      <Loaded query={query}>
        {() =>
          link ? (
            <LinkDetails link={link} />
          ) : (
            <Card padding="lg">
              <Explainer
                icon="calendar"
                hue="teal"
                title={t(gym ? 'calendar.gym.title' : 'calendar.mine.title')}
                text={t(gym ? 'calendar.gym.text' : 'calendar.mine.text')}
              />
            </Card>
          )
        }
      </Loaded>
    </Page>
  );
}
