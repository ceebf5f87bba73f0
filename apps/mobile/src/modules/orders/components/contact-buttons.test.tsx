import { timing } from '@cargo-ride/contract';
import { act, render, screen } from '@testing-library/react-native';
import { aDeliveredOrder, secondsFromNow } from '../testing/an-order';
import { ContactButtons } from './contact-buttons.component';

it('turns SMS off 24 hours after the order ends, even while on screen', () => {
  jest.useFakeTimers();
  render(
    <ContactButtons
      order={aDeliveredOrder({
        endedAt: secondsFromNow(5 - timing.relayAfterEndS),
      })}
    />,
  );
  expect(screen.getByRole('button', { name: 'SMS' })).toBeEnabled();

  act(() => jest.advanceTimersByTime(6000));
  expect(screen.getByRole('button', { name: 'SMS' })).toBeDisabled();
});
