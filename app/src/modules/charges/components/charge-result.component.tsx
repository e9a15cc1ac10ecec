import type { Payment } from '@landau/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  Icon,
  Notice,
  Text,
  type IconName,
} from '../../../shared/components';
import { dotted } from '../../../shared/format/words';
import { useFormat } from '../../../shared/hooks';
import {
  RADIUS,
  SPACE,
  TONES,
  useColors,
  type Tone,
} from '../../../shared/theme';
import { LargeAmount } from './large-amount.component';

/** A payment, or a charge that was sent and not answered. */
export interface Outcome
  extends
    Pick<Payment, 'amountMinor' | 'currency'>,
    Partial<Pick<Payment, 'cardLast4' | 'failureReason'>> {
  status: Payment['status'] | 'unanswered';
}

interface Look {
  title: string;
  tone: Tone;
  icon: IconName;
  advice: string;
}

export const OUTCOME_LOOKS: Record<Outcome['status'], Look> = {
  succeeded: {
    title: 'Card charged',
    tone: 'good',
    icon: 'checkmark',
    advice: 'Dispatch has the payment on record.',
  },
  failed: {
    title: 'Charge declined',
    tone: 'bad',
    icon: 'close',
    advice: 'Nothing was charged. Ask dispatch how to take payment.',
  },
  pending: {
    title: 'Charge pending',
    tone: 'caution',
    icon: 'time-outline',
    advice:
      'Do not take payment another way. You can close this: the result will show under Charges.',
  },
  unanswered: {
    title: 'No answer yet',
    tone: 'caution',
    icon: 'cloud-offline-outline',
    advice:
      'This charge may have gone through. Check your signal and try again: the card cannot be charged twice.',
  },
};

export function ChargeResult({ outcome }: { outcome: Outcome }): ReactNode {
  const { status, amountMinor, currency, cardLast4, failureReason } = outcome;
  const { tone, icon, advice } = OUTCOME_LOOKS[status];
  const backgroundColor = useColors()[TONES[tone].fill];
  const { money } = useFormat();
  return (
    <Column aria-live="polite" gap="md" style={styles.result}>
      <View style={[styles.disc, { backgroundColor }]}>
        <Icon name={icon} size={36} color={TONES[tone].text} />
      </View>
      <Column>
        <LargeAmount text={money(amountMinor, currency)} />
        <Text type="secondary" color="muted" centered>
          {dotted(currency, cardLast4 && `card ending ${cardLast4}`)}
        </Text>
      </Column>
      {failureReason && <Notice tone="bad" text={failureReason} />}
      <Text color="muted" centered>
        {advice}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  result: { paddingVertical: SPACE.sm },
  disc: {
    width: 72,
    height: 72,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
