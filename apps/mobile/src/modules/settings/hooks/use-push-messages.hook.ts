import { useEffect } from 'react';
import { pushService } from '../../../core/push/push-service';
import { useNotify } from './use-notify.hook';

export function usePushMessages(): void {
  const notify = useNotify();
  useEffect(() => pushService.onMessage(notify), [notify]);
}
