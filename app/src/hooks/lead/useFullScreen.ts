import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { keepAwake } from '@/services/keepAwake';
import { enterFullScreen } from '@/store/feedback';
import { stopAll } from '@/utils/signal';

/** While this screen is in front, it stays lit and nothing covers it. */
export function useFullScreen(): { mayGoDark: boolean } {
  const [mayGoDark, setMayGoDark] = useState(false);
  useFocusEffect(useCallback(() => stopAll(enterFullScreen(), keepAwake(setMayGoDark)), []));
  return { mayGoDark };
}
