import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSetToastFloor } from '@/hooks/layout/useToastFloor';
import { styles } from './styles';

interface Props {
  /** What the home bar and a floating button take of its lower edge. */
  bottomInset: number;
  children: ReactNode;
}

/** What lies between a screen's header and its main action. Toasts stand at its foot. */
export function Body({ bottomInset, children }: Props): ReactElement {
  const setToastFloor = useSetToastFloor('page');

  return (
    <View
      style={styles.body}
      onLayout={({ nativeEvent: { layout } }) =>
        setToastFloor(layout.y + layout.height - bottomInset)
      }
    >
      {children}
    </View>
  );
}
