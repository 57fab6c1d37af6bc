import type { Session } from '@inhopp/contract/sessions';
import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconCircle, Row, Tappable, Text } from '@/components/common';
import { AssignSheet } from '@/components/features/planning/AssignSheet';
import { useOnline } from '@/hooks/common/useOnline';
import { useNarrowLayout } from '@/hooks/layout/useWideLayout';
import { radii, spacing } from '@/theme';
import { CancelSheet } from './CancelSheet';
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

interface Props {
  session: Session;
  started: boolean;
}

export function ActionBar({ session, started }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const [open, setOpen] = useState<'assign' | 'takeOff' | 'cancel'>();
  const sheet = { session, onClose: () => setOpen(undefined) };
  const canTakeOff = !!session.coachId && !started;
  if (open === 'takeOff' && !canTakeOff) sheet.onClose();

  return (
    <>
      <Card padding="xs" gap="none">
        <Row gap="none" align="start" wrap>
          <Tile
            icon="user-check"
            hue="blue"
            ground={session.coachId ? 'tint' : 'solid'}
            label={t(session.coachId ? 'manage.changeCoach' : 'manage.assignCoach')}
            onPress={() => setOpen('assign')}
          />
          {canTakeOff && (
            <Tile
              icon="user-remove"
              hue="orange"
              label={t('manage.takeOff')}
              onPress={() => setOpen('takeOff')}
            />
          )}
          <Tile
            icon="edit"
            hue="teal"
            label={t('sessionForm.edit')}
            onPress={() => navigation.navigate('SessionForm', { id: session.id })}
          />
          <Tile
            icon="calendar-close"
            hue="red"
            label={t('manage.cancel')}
            onPress={() => setOpen('cancel')}
          />
        </Row>
        {!online && (
          <Text variant="small" tone="muted" align="center">
            {t('common.needsConnection')}
          </Text>
        )}
      </Card>
      {open === 'assign' && <AssignSheet {...sheet} />}
      {open === 'takeOff' && <TakeOffSheet {...sheet} />}
      {open === 'cancel' && <CancelSheet {...sheet} />}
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
