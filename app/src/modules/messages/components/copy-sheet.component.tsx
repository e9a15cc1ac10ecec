import type { ReactNode } from 'react';
import {
  Card,
  ConfirmSheet,
  showToast,
  Text,
} from '../../../shared/components';
import { useShift } from '../../../shared/hooks';
import { usePhone } from '../../account/use-phone.hook';

interface Props {
  body: string;
  passengerPhone: string;
  onClose(): void;
}

export function CopySheet({ body, passengerPhone, onClose }: Props): ReactNode {
  const { clipboard } = useShift().devices;
  const { phone, display } = usePhone(passengerPhone);
  const cause = phone
    ? {
        title: 'This device cannot send texts',
        text: `Copy the text, and send it to ${display} from another app.`,
      }
    : {
        title: 'This number cannot be texted',
        text: `${display} is not one whole phone number. Copy the text, and ask dispatch for the number.`,
      };

  function copy(): void {
    clipboard.copy(body);
    onClose();
    showToast({ text: 'Text copied' });
  }

  return (
    <ConfirmSheet
      {...cause}
      confirm={{ label: 'Copy text', icon: 'copy-outline', onPress: copy }}
      onClose={onClose}
    >
      <Card>
        <Text numberOfLines={4}>{body}</Text>
      </Card>
    </ConfirmSheet>
  );
}
