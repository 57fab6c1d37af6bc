import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { styles } from './styles';

export { Fragment as ListParts } from 'react';

/** A row or the header. */
export const ListPart = ({ children }: PropsWithChildren): ReactElement => (
  <View style={styles.part}>{children}</View>
);
