import type { Session } from '@inhopp/contract/sessions';
import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconCircle, Row, Tappable, Text } from '@/components/common';
import { AssignSheet } from '@/components/features/planning/AssignSheet';
import { useOnline } from '@/hooks/common/useOnline';
import { useNarrowLayout } from '@/hooks/layout/useWideLayout';
import { useNow } from '@/hooks/time/useNow';
import { useRunsGym } from '@/store/signIn';
import { radii, spacing } from '@/theme';
import { hasStarted, isCancelled } from '@/utils/sessionRules';
import { CancelSheet } from './CancelSheet';
import { DeleteSheet } from './DeleteSheet';
import { RestoreSheet } from './RestoreSheet';
import { TakeOffSheet } from './TakeOffSheet';

interface TileProps extends ComponentProps<typeof IconCircle> {
  label: string;
  onPress: () => void;
}

function Tile({ label, onPress, hue, ...circle }: TileProps): ReactElement {
  const online = useOnline();
  const narrow = useNarrowLayout();

  return (
    <Tappable disabled={!online} onPress={onPress} style={[styles.tile, narrow && styles.half]}>
      <IconCircle {...circle} hue={online ? hue : 'grey'} />
      <Text variant="small" align="center" tone={online ? 'default' : 'muted'}>
        {label}
      </Text>
    </Tappable>
  );
}

type SheetName = 'assign' | 'takeOff' | 'cancel' | 'restore' | 'delete';

/** What an admin can do with a session. */
export function AdminActions({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const isAdmin = useRunsGym(session.gymId);
  const started = hasStarted(session, useNow());
  const cancelled = isCancelled(session);
  const [open, setOpen] = useState<SheetName>();
  const sheet = { session, onClose: () => setOpen(undefined) };
  const can: Record<SheetName, boolean> = {
    assign: !cancelled,
    takeOff: !cancelled && !!session.coachId && !started,
    cancel: !cancelled,
    restore: cancelled,
    delete: !started,
  };
  if (open && !can[open]) sheet.onClose();
  if (!isAdmin) return null;

  return (
    <>
      <Card padding="xs" gap="none">
        <Row gap="none" align="start" wrap>
          {can.assign && (
            <Tile
              icon="user-check"
              hue="blue"
              ground={session.coachId ? 'tint' : 'solid'}
              label={t(session.coachId ? 'manage.changeCoach' : 'manage.assignCoach')}
              onPress={() => setOpen('assign')}
            />
          )}
          {can.takeOff && (
            <Tile
              icon="user-remove"
              hue="orange"
              label={t('manage.takeOff')}
              onPress={() => setOpen('takeOff')}
            />
          )}
          {can.restore && (
            <Tile
              icon="undo"
              hue="green"
              label={t('manage.restore')}
              onPress={() => setOpen('restore')}
            />
          )}
          {(!cancelled || session.gymClosed) && (
            <Tile
              icon="edit"
              hue="teal"
              label={t('sessionForm.edit')}
              onPress={() => navigation.navigate('SessionForm', { id: session.id })}
            />
          )}
          {can.cancel && (
            <Tile
              icon="calendar-close"
              hue="red"
              label={t('manage.cancel')}
              onPress={() => setOpen('cancel')}
            />
          )}
          {cancelled && can.delete && (
            <Tile
              icon="delete"
              hue="red"
              label={t('manage.delete')}
              onPress={() => setOpen('delete')}
            />
          )}
        </Row>
        {!online && (
          <Text variant="small" tone="muted" align="center">
            {t('common.needsConnection')}
          </Text>
        )}
      </Card>
      {open === 'assign' && <AssignSheet {...sheet} />}
      {open === 'takeOff' && <TakeOffSheet {...sheet} />}
      {open === 'cancel' && (
        <CancelSheet {...sheet} onDelete={can.delete ? () => setOpen('delete') : undefined} />
      )}
      {open === 'restore' && <RestoreSheet {...sheet} />}
      {open === 'delete' && <DeleteSheet {...sheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '25%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  half: { flexBasis: '50%' },
});
