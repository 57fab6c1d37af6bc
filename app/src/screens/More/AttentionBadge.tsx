import type { ReactElement } from 'react';
import { CountBadge } from '@/components/common';
import { useAttention } from '@/hooks/planning/useAttention';

export function AttentionBadge(): ReactElement {
  return <CountBadge solid hue="red" count={useAttention().data?.length ?? 0} />;
}
