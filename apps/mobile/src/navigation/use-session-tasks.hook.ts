import { useSocketConnection } from '../core/realtime/socket';
import { useDriverDuty } from '../modules/driver/hooks/use-driver-duty.hook';
import { useOrderUpdates } from '../modules/orders/hooks/use-order-updates.hook';
import { useRatingDelivery } from '../modules/orders/hooks/use-rating-delivery.hook';
import { useLanguageSync } from '../modules/settings/hooks/use-language-sync.hook';
import { usePushMessages } from '../modules/settings/hooks/use-push-messages.hook';

/** What runs for as long as someone is signed in, whichever screen is open. */
export function useSessionTasks(): void {
  useSocketConnection();
  usePushMessages();
  useLanguageSync();
  useOrderUpdates();
  useRatingDelivery();
  useDriverDuty();
}
