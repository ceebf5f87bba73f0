import { Linking, Platform } from 'react-native';
import { openDialer, openDirections, openSms } from './links';

describe.each([
  ['ios', 'https://maps.apple.com/?daddr=60.17000,24.94000&dirflg=d'],
  ['android', 'geo:60.17000,24.94000?q=60.17000,24.94000'],
])('on %s', (platform, directionsUrl) => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', platform));

  test('the composer opens addressed to the number', async () => {
    expect(await openSms('+358 40 123 4567')).toBe(true);
    expect(Linking.openURL).toHaveBeenCalledWith('sms:+358401234567');
  });

  test('the dialer gets a number and nothing else', async () => {
    await openDialer('+37061234567?body=hello');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:+37061234567');
  });

  test("directions open in the phone's own navigation", async () => {
    await openDirections({ lat: 60.17, lng: 24.94 });
    expect(Linking.openURL).toHaveBeenCalledWith(directionsUrl);
  });
});

test('a device that cannot text says so', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No app'));

  expect(await openSms('+358401234567')).toBe(false);
});
