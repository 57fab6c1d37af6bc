import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListCard, Row, Text } from '@/components/common';

interface Props<Item> {
  items: Item[];
  children: (item: Item) => ReactElement;
}

const pageSize = 25;

/** A card of rows, a page at a time. The controls stand above it, so they stay under the thumb. */
export function Paged<Item>({ items, children: draw }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [wanted, setFirst] = useState(0);
  const first = wanted < items.length ? wanted : 0;
  const last = Math.min(first + pageSize, items.length);

  return (
    <>
      {items.length > pageSize && (
        <Row gap="sm">
          <Text variant="medium" tone="muted" grow aria-live="polite">
            {t('timetable.page.range', { first: first + 1, last, total: items.length })}
          </Text>
          <IconButton
            icon="chevron-left"
            label={t('timetable.page.previous')}
            disabled={first === 0}
            onPress={() => setFirst(first - pageSize)}
          />
          <IconButton
            icon="chevron-right"
            label={t('timetable.page.next')}
            disabled={last === items.length}
            onPress={() => setFirst(last)}
          />
        </Row>
      )}
      <ListCard>
        {items.slice(first, last).map((item, index) => (
          <Fragment key={first + index}>{draw(item)}</Fragment>
        ))}
      </ListCard>
    </>
  );
}
