import type { PushSwitches } from '@inhopp/contract/notifications';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ToggleRow } from '@/components/common';
import { topicLooks } from '@/components/features/inbox/looks';
import { useOnline } from '@/hooks/common/useOnline';
import { useAction } from '@/hooks/forms/useAction';
import { switchPush } from '@/store/push/prefs';

/** Flips at once, and back again if the server does not take it. */
export function PushSwitch({
  topic,
  on,
}: {
  topic: keyof PushSwitches;
  on: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [wanted, setWanted] = useState(on);
  const save = useAction((value: boolean) => {
    setWanted(value);
    return switchPush(topic, value);
  });

  return (
    <ToggleRow
      {...topicLooks[topic]}
      title={t(`inbox.topics.${topic}`)}
      detail={t(`inbox.details.${topic}`)}
      value={save.busy ? wanted : on}
      disabled={!online}
      onChange={save.run}
    />
  );
}
