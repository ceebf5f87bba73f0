import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import { locateDevice, trackDevice } from './location';

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
const coords = {
  latitude: 60.17,
  longitude: 24.94,
  accuracy: 1500,
  heading: -1,
  speed: null,
};
const fix = { lat: 60.17, lng: 24.94, accuracyM: 1500, heading: 0, speed: 0 };

function answerPrompt(statuses: object) {
  jest.mocked(checkMultiple).mockResolvedValueOnce({});
  jest.mocked(requestMultiple).mockResolvedValueOnce(statuses);
}

test.each([
  ['ios', [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]],
  ['android', [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]],
])('a refusal on %s reads no position', async (platform, permissions) => {
  jest.replaceProperty(Platform, 'OS', platform);
  answerPrompt({ [permissions[0]]: 'blocked' });

  expect(await locateDevice()).toEqual({ status: 'denied' });
  expect(requestMultiple).toHaveBeenCalledWith(permissions);
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

test('approximate access gives a fix that tells its accuracy', async () => {
  answerPrompt({
    [ACCESS_FINE_LOCATION]: 'denied',
    [ACCESS_COARSE_LOCATION]: 'granted',
  });
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation(found => found({ coords }));

  expect(await locateDevice()).toEqual({ status: 'found', fix });
});

test('a timeout is not taken for a refusal', async () => {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation((_, failed) => failed({ code: 3 }));

  expect(await locateDevice()).toEqual({ status: 'unavailable' });
  expect(requestMultiple).not.toHaveBeenCalled();
});

test("declining Google's accuracy dialog does not end the search", () => {
  trackDevice(jest.fn(), jest.fn())();
  expect(jest.mocked(Geolocation.watchPosition).mock.lastCall[2]).toMatchObject(
    { forceRequestLocation: true },
  );
});

test('tracking reports fixes until it is stopped', () => {
  const onFix = jest.fn();
  jest.mocked(Geolocation.watchPosition).mockImplementation(found => {
    found({ coords });
    return 7;
  });

  trackDevice(onFix, jest.fn())();

  expect(onFix).toHaveBeenCalledWith(fix);
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
});
