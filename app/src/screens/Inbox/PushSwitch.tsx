import type { PrefsChange } from '@inhopp/contract/notifications';
import { type ReactElement, useState } from 'react';
import { type GlyphName, ToggleRow } from '@/components/common';
import { useOnline } from '@/hooks/common/useOnline';
import { useAction } from '@/hooks/forms/useAction';
import { switchPush } from '@/store/push/prefs';
import type { Hue } from '@/theme';

interface Props {
  choice: keyof PrefsChange;
  on: boolean;
  icon: GlyphName;
  hue: Hue;
  title: string;
  detail: string;
}

/** Flips at once, and back again if the server does not take it. */
export function PushSwitch({ choice, on, ...row }: Props): ReactElement {
  const online = useOnline();
  const [wanted, setWanted] = useState(on);
  const save = useAction((value: boolean) => {
    setWanted(value);
    return switchPush(choice, value);
  });

  return (
    <ToggleRow {...row} value={save.busy ? wanted : on} disabled={!online} onChange={save.run} />
  );
}
