import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Avatar, Caption, ListRow, Sheet, Tappable } from '@/components/common';
import { useDirectory } from '@/hooks/useDirectory';
import { channelMembers } from '@/store/chat/channels';
import { useResource } from '@/store/loader';
import { sortedByName } from '@/utils/lists';
import { styles } from './styles';

/** How many are in the channel. A press shows who. */
export function Members({ channelId }: { channelId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { personName } = useDirectory();
  const { data: ids } = useResource(channelMembers, channelId);
  const [open, setOpen] = useState(false);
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
            renderItem={({ item }) => <ListRow title={item.name} leading={<Avatar {...item} />} />}
          />
        </Sheet>
      )}
    </>
  );
}
