import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Column,
  EmptyState,
  ListCard,
  Row,
  Screen,
  SectionLabel,
  Text,
  Touchable,
} from '../../../../shared/components';
import { alertBody } from '../../alert-text';
import { AlertIcon } from '../../components/alert-icon.component';
import { NotificationNotice } from '../../components/notification-notice.component';
import { useAlertsStyles } from './alerts.style';
import { useAlerts } from './alerts.view-model';

export function AlertsScreen(): ReactNode {
  const styles = useAlertsStyles();
  const { format, days, isNew, open } = useAlerts();
  return (
    <Screen title="Alerts">
      <NotificationNotice />
      {days.length === 0 && (
        <EmptyState
          icon="notifications-outline"
          title="No alerts yet"
          text="Offers, changes to your trips and flight news will appear here."
        />
      )}
      {days.map(({ title, data }) => (
        <Fragment key={title}>
          <SectionLabel>{title}</SectionLabel>
          <ListCard>
            {data.map(alert => (
              <Touchable
                key={alert.id}
                style={styles.row}
                onPress={() => open(alert)}
              >
                <AlertIcon alert={alert} />
                <Column fill>
                  <Row style={styles.line}>
                    <Text type="strong">{alert.title}</Text>
                    <Text type="secondary" color="muted" style={styles.time}>
                      {format.time(format.here(alert.createdAt))}
                    </Text>
                  </Row>
                  <Row style={styles.line}>
                    <Text type="secondary" color="muted">
                      {alertBody(alert, format)}
                    </Text>
                    {isNew(alert) && (
                      <View role="img" aria-label="Unread" style={styles.dot} />
                    )}
                  </Row>
                </Column>
              </Touchable>
            ))}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}
