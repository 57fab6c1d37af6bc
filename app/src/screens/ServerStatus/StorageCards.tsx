import type { ServerStatus } from '@inhopp/contract/status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { noticeKinds } from '@/components/common/Notice';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords, useLanguage } from '@/hooks/time/useDateWords';
import { useNow } from '@/hooks/time/useNow';
import { colors, hues, radii, spacing } from '@/theme';
import type { Level } from './levels';
import { StatusCard } from './StatusCard';

function sizeIn(language: string, bytes: number): string {
  const megabytes = bytes / 1024 ** 2;
  const [amount, unit] = megabytes < 1000 ? [Math.ceil(megabytes), 'MB'] : [megabytes / 1024, 'GB'];
  return `${amount.toLocaleString(language, { maximumFractionDigits: amount < 10 ? 1 : 0 })}\u00A0${unit}`;
}

export function BackupCard({
  backup: { state, latest, keep },
  level,
}: {
  backup: ServerStatus['backup'];
  level: Level;
}): ReactElement {
  const { t } = useTranslation();
  const [words, language, now] = [useDateWords(), useLanguage(), useNow()];
  const zone = useDirectory().myGyms[0]?.timezone ?? 'UTC';
  const detail = latest
    ? t('serverStatus.backup.latest', {
        when: words.momentInText(latest.at, zone, now),
        size: sizeIn(language, latest.bytes),
      })
    : t(state === 'external' ? 'serverStatus.backup.external' : 'serverStatus.backup.none');

  return (
    <StatusCard
      icon="history"
      hue="purple"
      level={level}
      title={t('serverStatus.backup.title')}
      detail={detail}
      state={t(`serverStatus.states.${state === 'no_room' ? 'failing' : state}`)}
      advice={t(`serverStatus.backup.advice.${state}`, { keep })}
    />
  );
}

export function DiskCard({
  disk: { state, freeBytes, totalBytes },
  level,
}: {
  disk: NonNullable<ServerStatus['disk']>;
  level: Level;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const used = {
    width: `${100 - (100 * freeBytes) / totalBytes}%`,
    backgroundColor: hues[noticeKinds[level].hue].bright,
  } as const;

  return (
    <StatusCard
      icon="server"
      hue="teal"
      level={level}
      title={t('serverStatus.disk.title')}
      detail={t('serverStatus.disk.free', {
        free: sizeIn(language, freeBytes),
        total: sizeIn(language, totalBytes),
      })}
      state={t(`serverStatus.states.${state}`)}
      advice={state === 'fine' ? undefined : t(`serverStatus.disk.advice.${state}`)}
    >
      <View aria-hidden style={styles.bar}>
        <View style={used} />
      </View>
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: spacing.sm,
    borderRadius: radii.round,
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
});
