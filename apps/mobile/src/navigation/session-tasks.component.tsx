import { useEffect } from 'react';
import { pushService } from '../core/push/push-service';
import { useSocketConnection } from '../core/realtime/socket';
import { useDriverDuty } from '../modules/driver/hooks/use-driver-duty.hook';
import { useDriverNews } from '../modules/driver/hooks/use-driver-news.hook';
import { useOrderUpdates } from '../modules/orders/hooks/use-order-updates.hook';
import { useRatingDelivery } from '../modules/orders/hooks/use-rating-delivery.hook';
import { useNotify } from '../modules/settings';

/** What runs for as long as someone is signed in. A component, so that its state redraws no screen. */
export function SessionTasks(): null {
  const notify = useNotify();
  useEffect(() => pushService.onMessage(notify), [notify]);
  useSocketConnection();
  useOrderUpdates();
  useRatingDelivery();
  useDriverNews();
  useDriverDuty();
  return null;
}
