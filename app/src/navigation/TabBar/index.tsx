import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CountBadge, Icon, Tappable, Text } from '@/components/common';
import { shownTabs } from '../registry/tabs';
import { type TabItemProps, useTab } from '../useTab';
import { styles } from './styles';

type ItemProps = TabItemProps & Pick<BottomTabBarProps, 'navigation'>;

const BarItem = memo(function BarItem({ navigation, ...item }: ItemProps): ReactElement {
  const { title, spoken, badge, icon, iconColor, ground } = useTab(item);

  function press(): void {
    const route = navigation.getState().routes.find(({ name }) => name === item.tab.name);
    // Lists listen for this, to scroll to the top when their own tab is pressed.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    if (!item.active) navigation.navigate(item.tab.name, route?.params);
  }

  return (
    <Tappable
      role="tab"
      aria-label={spoken}
      aria-selected={item.active}
      onPress={press}
      style={styles.item}
    >
      {/* Android squares the corners of a flattened view that later gets a background. */}
      <View collapsable={false} style={[styles.pill, { backgroundColor: ground }]}>
        <Icon name={icon} size="lg" color={iconColor} />
        <CountBadge count={badge} style={styles.badge} />
      </View>
      <Text
        variant="small"
        color={iconColor}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
      >
        {title}
      </Text>
    </Tappable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View role="tablist" style={styles.items}>
        {shownTabs.map((tab, index) => (
          <BarItem
            key={tab.name}
            tab={tab}
            active={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}
