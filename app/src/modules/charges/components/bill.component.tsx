import type { Charges, Payment } from '@landau/contract';
import type { ReactNode } from 'react';
import {
  Chip,
  Column,
  Row,
  Text,
  type ChipProps,
} from '../../../shared/components';
import { dotted } from '../../../shared/format/words';
import { useFormat } from '../../../shared/hooks';
import { SPACE, themedStyles, type TypeName } from '../../../shared/theme';

const PAYMENT_CHIPS: Record<Payment['status'], ChipProps> = {
  succeeded: { label: 'Charged', tone: 'good' },
  pending: { label: 'Pending', tone: 'caution' },
  failed: { label: 'Declined', tone: 'bad' },
};

export function Bill({ charges }: { charges: Charges }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const { tollsMinor, parkingMinor, prepaidMinor, pendingMinor } = charges;

  const line = (
    label: string,
    minor: number,
    type: TypeName = 'body',
    key?: number,
  ): ReactNode => (
    <Row key={key} accessible gap="lg" style={styles.line}>
      <Text type={type}>{label}</Text>
      <Text type={type} style={styles.amount}>
        {format.money(minor, charges.currency)}
      </Text>
    </Row>
  );

  return (
    <>
      <Column gap="sm">
        {charges.items.length === 0 && (
          <Text color="muted">Dispatch has not added a fare yet</Text>
        )}
        {charges.items.map((item, index) =>
          line(item.label, item.amountMinor, 'body', index),
        )}
        {tollsMinor > 0 && line('Tolls', tollsMinor)}
        {parkingMinor > 0 && line('Parking', parkingMinor)}
      </Column>
      <Column gap="sm" style={styles.part}>
        {line('Total', charges.totalMinor, 'strong')}
        {prepaidMinor > 0 && line('Prepaid', prepaidMinor)}
        {line('Paid', charges.paidMinor - prepaidMinor)}
        {pendingMinor > 0 && line('Pending', pendingMinor)}
        {line('Balance', charges.balanceMinor, 'strong')}
      </Column>
      {charges.payments.map(payment => (
        <Column key={payment.id} accessible style={styles.part}>
          <Row spread>
            <Text type="strong">
              {format.money(payment.amountMinor, payment.currency)}
            </Text>
            <Chip {...PAYMENT_CHIPS[payment.status]} />
          </Row>
          <Text type="secondary" color="muted">
            {dotted(
              `Card ending ${payment.cardLast4}`,
              format.moment(format.here(payment.createdAt)),
            )}
          </Text>
          {payment.failureReason && (
            <Text type="secondary" color="bad">
              {payment.failureReason}
            </Text>
          )}
        </Column>
      ))}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  line: { alignItems: 'flex-start', justifyContent: 'space-between' },
  amount: { flexShrink: 0, maxWidth: '70%', fontVariant: ['tabular-nums'] },
  part: {
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
