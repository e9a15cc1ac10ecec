import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './button.component';
import { Sheet } from './sheet.component';
import { Text } from './text.component';

interface Props {
  title: string;
  text: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  onClose(): void;
  locked?: boolean;
  children?: ReactNode;
}

export function ConfirmSheet({
  text,
  confirm,
  cancelLabel = 'Cancel',
  children,
  ...sheet
}: Props): ReactNode {
  return (
    <Sheet {...sheet}>
      <Text color="muted">{text}</Text>
      {children}
      <Button large {...confirm} />
      <Button look="outline" label={cancelLabel} onPress={sheet.onClose} />
    </Sheet>
  );
}
