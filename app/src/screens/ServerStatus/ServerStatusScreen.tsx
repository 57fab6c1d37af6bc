import type { ServerStatus } from '@inhopp/contract/status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Notice, Pill, Row } from '@/components/common';
import { Loaded, Page } from '@/components/features/frame';
import { useResource } from '@/store/loader';
import { serverStatus } from '@/store/serverStatus';
import { levelsOf, type Level } from './levels';
import { MailCard } from './MailCard';
import { StatusCard } from './StatusCard';
import { BackupCard, DiskCard } from './StorageCards';

function PushCard({
  status: { push, https },
  level,
}: {
  status: ServerStatus;
  level: Level;
}): ReactElement {
  const { t } = useTranslation();
  const works = { ...push, web: push.web && https === 'on' };
  const advice = [
    !works.web && t(push.web ? 'serverStatus.push.needsHttps' : 'serverStatus.push.webOff'),
    !(push.ios && push.android) && t('serverStatus.push.needsKeys'),
  ];

  return (
    <StatusCard
      icon="bell"
      hue="orange"
      level={level}
      title={t('serverStatus.push.title')}
      detail={t('serverStatus.push.detail')}
      state={t(level === 'success' ? 'serverStatus.states.on' : 'serverStatus.states.off')}
      advice={advice.filter(Boolean).join(' ')}
    >
      <Row gap="xs" wrap>
        {(['web', 'ios', 'android'] as const).map((platform) => (
          <Pill
            key={platform}
            hue={works[platform] ? 'green' : 'grey'}
            label={t(works[platform] ? 'serverStatus.push.on' : 'serverStatus.push.off', {
              platform: t(`serverStatus.push.${platform}`),
            })}
          />
        ))}
      </Row>
    </StatusCard>
  );
}

function Report({ status }: { status: ServerStatus }): ReactElement {
  const { t } = useTranslation();
  const { address, https, mail, backup, disk, version } = status;
  const levels = levelsOf(status);
  const count = Object.values(levels).filter(
    (level) => level === 'warning' || level === 'error',
  ).length;

  return (
    <>
      {count > 0 ? (
        <Notice title={t('serverStatus.toFix', { count })} text={t('serverStatus.whoFixes')} />
      ) : (
        <Notice kind="success" title={t('serverStatus.allWell')} />
      )}
      <StatusCard
        icon="lock"
        hue="yellow"
        level={levels.https}
        title={t('serverStatus.https.title')}
        detail={address}
        state={t(https === 'on' ? 'serverStatus.states.on' : 'serverStatus.states.off')}
        advice={https === 'on' ? undefined : t(`serverStatus.https.advice.${https}`)}
      />
      <MailCard mail={mail} level={levels.mail} />
      <PushCard status={status} level={levels.push} />
      <BackupCard backup={backup} level={levels.backup} />
      {disk && <DiskCard disk={disk} level={levels.disk} />}
      <Caption align="center">{t('serverStatus.version', { version })}</Caption>
    </>
  );
}

export function ServerStatusScreen(): ReactElement {
  const query = useResource(serverStatus);

  return (
    <Page onRefresh={query.refresh}>
      <Loaded query={query}>{(status) => <Report status={status} />}</Loaded>
    </Page>
  );
}
