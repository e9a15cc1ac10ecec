import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectOffers } from '../modules/trips/store/trips.selector';
import { CountBadge, Icon, Text, Touchable } from '../shared/components';
import { SIZE, SPACE, themedStyles } from '../shared/theme';

const TABS = [
  { name: 'Offered', icon: 'file-tray' },
  { name: 'Upcoming', icon: 'car-sport' },
  { name: 'Past', icon: 'time' },
] as const;

/** Grows with the system's text size, where the stock bar has a fixed height. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const offers = useSelector(selectOffers).length;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }) => {
        const selected = state.routeNames[state.index] === name;
        const color = selected ? 'primary' : 'muted';
        const count = name === 'Offered' ? offers : 0;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            aria-label={count > 0 ? `${name}, ${count} waiting` : name}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <View style={styles.icon}>
              <Icon
                name={selected ? icon : `${icon}-outline`}
                color={color}
                size={26}
              />
              <CountBadge count={count} />
            </View>
            <Text type="label" color={color} maxFontSizeMultiplier={1.5}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
  icon: { width: SIZE.touch, alignItems: 'center' },
}));
