import type { ReactElement } from 'react';
import { Button, Notice, type ButtonProps } from '../../../shared/ui';
import type { AttemptStatus } from '../hooks/use-attempt.hook';

interface AttemptButtonProps extends ButtonProps {
  attempt: AttemptStatus;
}

export function AttemptButton({
  attempt,
  ...button
}: AttemptButtonProps): ReactElement {
  return (
    <>
      {!!attempt.problem && <Notice tone="warning" text={attempt.problem} />}
      <Button
        {...button}
        loading={attempt.isPending}
        disabled={attempt.isBlocked}
      />
    </>
  );
}
