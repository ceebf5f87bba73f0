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

describe('an iPhone whose watch has gone quiet', () => {
  const onFix = jest.fn();
  const onFailure = jest.fn();

  function park(answer: typeof Geolocation.getCurrentPosition) {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest.mocked(Geolocation.watchPosition).mockImplementation(found => {
      found({ coords });
      return 7;
    });
    jest
      .mocked(Geolocation.getCurrentPosition)
      .mockImplementation((...call) => setTimeout(answer, 8000, ...call));
    return trackDevice(onFix, onFailure);
  }

  test('is asked for new fixes, with the watch left running, until tracking stops', () => {
    const stop = park(found => found({ coords }));
    jest.advanceTimersByTime(605_000);
    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
    stop();
    jest.runAllTimers();

    expect(onFix).toHaveBeenCalledTimes(61);
    expect(onFailure).not.toHaveBeenCalled();
  });

  test('has stalled if it gives none, and is still asked', () => {
    const stop = park((_, failed) => failed({ code: 3 }));
    jest.advanceTimersByTime(60_000);
    stop();

    expect(onFix).toHaveBeenCalledTimes(1);
    expect(onFailure.mock.calls).toEqual([['unavailable']]);
    expect(Geolocation.getCurrentPosition).toHaveBeenCalledTimes(6);
  });
});
