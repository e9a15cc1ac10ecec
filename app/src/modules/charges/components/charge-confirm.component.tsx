import { zodResolver } from '@hookform/resolvers/zod';
import { typedMoney, type Charges } from '@landau/contract';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import * as z from 'zod';
import {
  Button,
  Card,
  Column,
  editableMoney,
  FailureNotice,
  Icon,
  MoneyField,
  Notice,
  Row,
  Text,
  Touchable,
} from '../../../shared/components';
import { dotted } from '../../../shared/format/words';
import { useFormat, useObservable, useService } from '../../../shared/hooks';
import { SIZE, SPACE } from '../../../shared/theme';
import { TapGuard } from '../../trips/services/tap-guard.service';
import type { ChargeObstacle } from '../charge-obstacle';
import type { Charge } from '../hooks/use-charge.hook';
import { LargeAmount } from './large-amount.component';

const amountForm = ({ currency, balanceMinor }: Charges, balance: string) =>
  z.object({
    amountMinor: typedMoney(currency)
      .refine(minor => minor > 0, 'Enter an amount above zero')
      .refine(
        minor => minor <= balanceMinor,
        `Enter at most the balance, ${balance}`,
      ),
  });

interface Props {
  charges: Charges;
  charge: Charge;
  obstacle: ChargeObstacle | null;
  passengerName: string;
  onClose(): void;
}

export function ChargeConfirm({
  charges,
  charge,
  obstacle,
  passengerName,
  onClose,
}: Props): ReactNode {
  const { money } = useFormat();
  const resting = useObservable(useService(TapGuard).resting);
  const { currency, balanceMinor, cardLast4 } = charges;
  const balance = money(balanceMinor, currency);
  // The amount never moves under the driver's thumb, even if the balance does.
  const [proposedMinor] = useState(balanceMinor);
  const [editing, setEditing] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(amountForm(charges, balance)),
    defaultValues: { amountMinor: editableMoney(proposedMinor, currency) },
  });
  const { isDirty } = formState;
  const confirm = handleSubmit(({ amountMinor }) => {
    Keyboard.dismiss();
    charge.send(amountMinor);
  });

  return (
    <>
      {editing || isDirty || proposedMinor !== balanceMinor ? (
        <MoneyField
          control={control}
          name="amountMinor"
          label="Amount"
          currency={currency}
          hint={dotted(currency, `the balance is ${balance}`)}
          autoFocus={editing}
          readOnly={charge.sending}
          selectTextOnFocus
        />
      ) : (
        <Column style={styles.amount}>
          <LargeAmount text={balance} />
          <Row gap="xs">
            <Text type="secondary" color="muted">
              {currency} · full balance ·
            </Text>
            <Touchable
              aria-label="Change amount"
              disabled={charge.sending}
              onPress={() => setEditing(true)}
              style={styles.change}
            >
              <Text type="caption" color="primary">
                Change
              </Text>
            </Touchable>
          </Row>
        </Column>
      )}
      {cardLast4 && (
        <Card>
          <Row gap="md">
            <Icon name="card-outline" size={24} />
            <Column fill>
              <Text type="strong">Card ending {cardLast4}</Text>
              <Text type="secondary" color="muted">
                On file for {passengerName}
              </Text>
            </Column>
          </Row>
        </Card>
      )}
      {obstacle ? (
        <Notice {...obstacle} />
      ) : (
        <FailureNotice text={charge.refusal} />
      )}
      <Button
        large
        label="Confirm"
        busy={charge.sending}
        disabled={obstacle !== null}
        resting={resting}
        onPress={confirm}
      />
      <Button
        look="outline"
        label={charge.sending ? 'Close' : 'Cancel'}
        onPress={onClose}
      />
    </>
  );
}

const styles = StyleSheet.create({
  amount: {
    alignItems: 'center',
    marginTop: SPACE.xs,
    marginBottom: -SPACE.xs,
  },
  change: {
    minWidth: SIZE.touch,
    minHeight: SIZE.touch,
    justifyContent: 'center',
  },
});
