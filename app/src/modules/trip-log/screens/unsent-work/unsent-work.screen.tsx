import type { ReactNode } from 'react';
import {
  Button,
  Card,
  Column,
  ConfirmSheet,
  EmptyState,
  ListCard,
  ListRow,
  Notice,
  Row,
  Screen,
  Text,
} from '../../../../shared/components';
import { dotted } from '../../../../shared/format/words';
import { useFormat, useRefresh } from '../../../../shared/hooks';
import { UploadChip } from '../../../trips/components/upload-chip.component';
import { OfflineNotice } from '../../components/upload-notices.component';
import { itemName } from '../../upload-text';
import { useUnsentWork } from './unsent-work.view-model';

export function UnsentWorkScreen(): ReactNode {
  const format = useFormat();
  const { refresh, refreshing } = useRefresh();
  const {
    items,
    positions,
    offline,
    retry,
    discarding,
    askToDiscard,
    discard,
  } = useUnsentWork();
  return (
    <Screen
      title="Unsent work"
      actions={
        <Button
          large
          icon="sync"
          label="Sync now"
          busy={refreshing}
          onPress={refresh}
        />
      }
    >
      {offline && <OfflineNotice />}
      {items.length + positions === 0 && (
        <EmptyState
          icon="cloud-done-outline"
          title="Nothing is waiting"
          text="Dispatch has everything that you logged."
        />
      )}
      {items.map(item => (
        <Card key={item.id}>
          <Column>
            <Row spread>
              <Text type="strong">{itemName(item)}</Text>
              <UploadChip unsent={item} />
            </Row>
            <Text type="secondary" color="muted">
              {dotted(
                item.tripLabel,
                format.moment(format.here(item.queuedAtMs)),
              )}
            </Text>
          </Column>
          {item.refusal !== null && (
            <>
              <Notice tone="bad" text={item.refusal} />
              <Row wrap>
                <Button
                  look="outline"
                  label="Discard"
                  onPress={() => askToDiscard(item)}
                />
                <Button
                  look="tinted"
                  label="Retry"
                  style={{ flexGrow: 1 }}
                  onPress={() => retry(item)}
                />
              </Row>
            </>
          )}
        </Card>
      ))}
      {positions > 0 && (
        <ListCard>
          <ListRow
            icon="locate-outline"
            label="GPS positions"
            value={`${positions} waiting`}
          />
        </ListCard>
      )}
      {discarding && (
        <ConfirmSheet
          title="Discard this entry?"
          text={`"${itemName(discarding)}" exists only on this phone. Dispatch will never receive it.`}
          confirm={{
            label: 'Discard for good',
            look: 'danger',
            onPress: () => discard(discarding),
          }}
          onClose={() => askToDiscard(null)}
        />
      )}
    </Screen>
  );
}
