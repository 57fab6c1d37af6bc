import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Avatar, Caption, ListRow, Row, Sheet, Stack, Tappable } from '@/components/common';
import { CallAndText } from '@/components/features/directory/CallAndText';
import { useDirectory } from '@/hooks/common/useDirectory';
import { channelMembers, memberPhones } from '@/store/chat/channels';
import { useResource } from '@/store/loader';
import { radii, sizes } from '@/theme';
import { sortedByName } from '@/utils/lists';

/** How many are in the channel. A press shows who. */
export function Members({ channelId }: { channelId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { personName } = useDirectory();
  const { data: ids } = useResource(channelMembers, channelId);
  const [open, setOpen] = useState(false);
  const phones = useResource(memberPhones, open ? channelId : null).data;
  if (!ids) return null;
  const count = t('chat.members', { count: ids.length });

  return (
    <>
      <Tappable onPress={() => setOpen(true)} style={styles.count}>
        <Caption>{count}</Caption>
      </Tappable>
      {open && (
        <Sheet
          title={t('chat.inChannel')}
          subtitle={count}
          icon="group"
          hue="green"
          scroll={false}
          onClose={() => setOpen(false)}
        >
          <FlatList
            tabIndex={0}
            data={sortedByName(ids.map((id) => ({ id, name: personName(id) })))}
            renderItem={({ item }) => (
              <Row gap="xs">
                <Stack grow>
                  <ListRow title={item.name} leading={<Avatar {...item} />} />
                </Stack>
                <CallAndText
                  {...item}
                  phone={phones?.find(({ userId }) => userId === item.id)?.phone}
                />
              </Row>
            )}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  count: { minHeight: sizes.touch, justifyContent: 'center', borderRadius: radii.sm },
});
