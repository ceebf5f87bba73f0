import type { ReactElement, ReactNode } from 'react';
import { Button, type ButtonProps } from './button.component';
import { Sheet, type SheetControl } from './sheet.component';
import { Text } from './text.component';

interface ConfirmSheetProps extends SheetControl {
  title: string;
  /** What follows from a yes. */
  text?: string;
  /** A button for each way to say yes. */
  answers: ButtonProps[];
  keepLabel: string;
  /** Warnings of what else it would cost. */
  children?: ReactNode;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  text,
  answers,
  keepLabel,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      {!!text && <Text color="textSecondary">{text}</Text>}
      {children}
      {answers.map(answer => (
        <Button key={answer.label} guarded variant="danger" {...answer} />
      ))}
      <Button variant="secondary" label={keepLabel} onPress={sheet.onClose} />
    </Sheet>
  );
}
