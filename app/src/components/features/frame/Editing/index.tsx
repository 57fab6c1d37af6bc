import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '@/components/common';
import type { Reading } from '@/store/loader';
import { Loaded } from '../Loaded';
import { Page } from '../Page';

interface Props<Item> {
  id: string;
  from: Reading<Item[]>;
  children: (item: Item) => ReactNode;
}

/**
 * Stands in for a form's page until its record has loaded. A record that then leaves the list
 * stays open, so that nothing typed is lost and the form can finish its own save or deletion.
 */
export function Editing<Item extends { id: string }>({
  id,
  from,
  children,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const current = from.data?.find((item) => item.id === id);
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);
  const item = current ?? last;

  if (item) return children(item);
  return (
    <Page>
      <Loaded reading={from}>
        {() => (
          <Blank
            icon="search"
            hue="grey"
            title={t('frame.gone.title')}
            text={t('frame.gone.text')}
          />
        )}
      </Loaded>
    </Page>
  );
}
