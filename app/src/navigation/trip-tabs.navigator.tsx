import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, useRef, type ReactNode } from 'react';
import { useSelector } from 'react-redux';
import type { ScreenProps, TabParams } from '../core/screens';
import type { Shift } from '../core/shift';
import { selectHasSynced } from '../core/sync/sync.slice';
import {
  selectCurrentTrip,
  selectOffers,
  selectUpcoming,
} from '../modules/trips/store/trips.selector';
import {
  OfferedScreen,
  PastScreen,
  UpcomingScreen,
} from '../modules/workday/screens/trip-list/trip-list.screen';
import { useShift } from '../shared/hooks';
import { TabBar } from './tab-bar.component';

const Tabs = createBottomTabNavigator<TabParams>();

/** A running trip comes first, then an offer that waits for its answer. */
function firstTab(shift: Shift): keyof TabParams {
  if (shift.select(selectCurrentTrip)) return 'Upcoming';
  const onlyUpcoming =
    shift.select(selectOffers).length === 0 &&
    shift.select(selectUpcoming).length > 0;
  return onlyUpcoming ? 'Upcoming' : 'Offered';
}

export function TripTabs({ navigation }: ScreenProps<'TripList'>): ReactNode {
  const shift = useShift();
  const hasSynced = useSelector(selectHasSynced);
  const openedEmpty = useRef(!hasSynced);

  // Just after signing in, the right tab is known only once the trips are.
  useEffect(() => {
    if (
      hasSynced &&
      openedEmpty.current &&
      navigation.isFocused() &&
      firstTab(shift) === 'Upcoming'
    ) {
      navigation.setParams({ screen: 'Upcoming' });
    }
  }, [hasSynced, navigation, shift]);

  return (
    <Tabs.Navigator
      initialRouteName={firstTab(shift)}
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name="Offered" component={OfferedScreen} />
      <Tabs.Screen name="Upcoming" component={UpcomingScreen} />
      <Tabs.Screen name="Past" component={PastScreen} />
    </Tabs.Navigator>
  );
}
