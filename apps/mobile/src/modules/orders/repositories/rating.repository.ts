import { endpoints, type Rating } from '@cargo-ride/contract';
import { reasonOf } from '../../../core/api/api-error';
import { request } from '../../../core/api/request';
import type { QueuedRating } from '../store/rating-queue.slice';

export async function sendRating({
  orderId,
  rating,
  idempotencyKey,
  isEdit,
}: QueuedRating): Promise<Rating> {
  const input = { params: { id: orderId }, body: rating };
  const create = () => request(endpoints.rateOrder, input, { idempotencyKey });
  if (!isEdit) return create();

  return request(endpoints.editRating, input).catch(error => {
    // Version 0.1.0 queued an edit in place of a rating that had not left the phone.
    if (reasonOf(error) === 'not_found') return create();
    throw error;
  });
}
