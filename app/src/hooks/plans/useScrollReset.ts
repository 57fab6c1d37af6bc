import { type RefObject, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';
import type { PlanFilter } from '@/store/plans/filter';

/** A ref for a list of plans, which goes back to its top whenever the filter changes. */
export function useScrollReset({ conceptId, text }: PlanFilter): RefObject<FlatList | null> {
  const list = useRef<FlatList>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [conceptId, text]);
  return list;
}
