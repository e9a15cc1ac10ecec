import type { ComponentType, ReactElement, ReactNode } from 'react';
import { FlatList, RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { selectOffline } from '../../../core/health.slice';
import { selectHasSynced } from '../../../core/sync/sync.slice';
import {
  Column,
  EmptyState,
  page,
  Row,
  SectionLabel,
  Skeleton,
  Text,
  type IconName,
} from '../../../shared/components';
import type { DayGroup } from '../../../shared/format/day-groups';
import type { Format } from '../../../shared/format/format';
import { useRefresh } from '../../../shared/hooks';
import { useColors } from '../../../shared/theme';
import { AlertsButton } from '../../alerts/components/alerts-button.component';
import { NotificationNotice } from '../../alerts/components/notification-notice.component';
import { ProfileButton } from '../../profile/components/profile-button.component';
import { UploadNotices } from '../../trip-log/components/upload-notices.component';
import type { TripView } from '../../trips/store/trip-view';
import { styles } from './trip-list-frame.style';
import type { TripItemProps } from './trip-row.component';

interface Emptiness {
  icon: IconName;
  text: string;
}

interface Props {
  title: string;
  days: DayGroup<TripView>[];
  format: Format;
  Item: ComponentType<TripItemProps>;
  /** Null when something above the list already fills the screen. */
  empty: Emptiness | null;
  above?: ReactNode;
  below?: ReactElement | null;
  onEndReached?(): void;
}

function NoTrips({ icon, text }: Emptiness): ReactNode {
  const hasSynced = useSelector(selectHasSynced);
  const offline = useSelector(selectOffline);
  const { refresh, refreshing } = useRefresh();
  if (hasSynced)
    return <EmptyState icon={icon} title="No trips assigned yet" text={text} />;
  if (!offline) return <Skeleton />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Could not load your trips"
      text="They will appear as soon as there is a connection."
      action={{ label: 'Try again', busy: refreshing, onPress: refresh }}
    />
  );
}

/** What the three tabs share: the title bar, the notices and a list by day. */
export function TripListFrame({
  title,
  days,
  format,
  Item,
  empty,
  above,
  below,
  onEndReached,
}: Props): ReactNode {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const { refresh, refreshing } = useRefresh();
  return (
    <Column fill style={{ paddingTop: top }}>
      <Row style={page.titleBar}>
        <Text
          role="heading"
          type="title"
          maxFontSizeMultiplier={1.15}
          style={styles.title}
        >
          {title}
        </Text>
        <AlertsButton />
        <ProfileButton />
      </Row>
      <FlatList
        data={days.flatMap(day =>
          day.title ? [day.title, ...day.data] : day.data,
        )}
        keyExtractor={row => (typeof row === 'string' ? row : row.id)}
        renderItem={({ item }) => (
          <Column style={styles.row}>
            {typeof item === 'string' ? (
              <SectionLabel>{item}</SectionLabel>
            ) : (
              <Item trip={item} format={format} />
            )}
          </Column>
        )}
        initialNumToRender={above ? 6 : 8}
        // A stage can resize the card above, which moves every mounted row.
        windowSize={above ? 3 : 5}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column gap="md">
            <Column />
            <UploadNotices />
            <NotificationNotice />
            {above}
          </Column>
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          empty && (
            <Column fill style={styles.row}>
              <NoTrips {...empty} />
            </Column>
          )
        }
        ListFooterComponent={below}
        ListFooterComponentStyle={styles.row}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        refreshControl={
          <RefreshControl
            refreshing={refreshing}
            onRefresh={refresh}
            tintColor={colors.muted}
            colors={[colors.primary]}
            progressBackgroundColor={colors.card}
          />
        }
      />
    </Column>
  );
}
