import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '@/components/common';
import { useResource } from '@/store/loader';
import { myReach } from '@/store/push/reach';
import { useMe } from '@/store/signIn';

/** How I am reached while this device has no notifications. */
export function UntilThen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useMe();
  const reach = useResource(myReach).data?.reach;

  return <Caption>{reach && t(`reach.untilThen.${reach}`, { email })}</Caption>;
}
