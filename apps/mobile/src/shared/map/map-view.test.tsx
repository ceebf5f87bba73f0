import { endpoints, type Service } from '@cargo-ride/contract';
import { encode } from '@mapbox/polyline';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders as render } from '../../testing/render';
import { standInServer } from '../../testing/stand-in-server';
import { animateCamera, layOutMap } from '../../testing/stand-in-maps';
import { MapView, type VehiclePin } from '.';

const centre = { lat: 60, lng: 25 };
const camera = { centre, zoom: 14 };

describe('a vehicle', () => {
  const mapWith = (fix: Partial<VehiclePin>) => (
    <MapView
      camera={camera}
      vehicles={[{ id: 'van', ...centre, heading: 0, at: 0, ...fix }]}
    />
  );
  const marker = () => screen.getByLabelText('Vehicle').props;
  const wait = (ms: number) => act(() => jest.advanceTimersByTime(ms));

  function startAt(fix: Partial<VehiclePin>) {
    jest.useFakeTimers();
    render(mapWith(fix));
    layOutMap();
  }

  it('glides to a fix over the time between fixes', () => {
    startAt({});
    screen.rerender(mapWith({ lat: 60.004, at: 4000 }));
    expect(marker().coordinate.latitude).toBe(60);
    wait(1000);
    expect(marker().coordinate.latitude).toBeCloseTo(60.001, 4);
    wait(3100);
    expect(marker().coordinate.latitude).toBe(60.004);
  });

  it('goes on from where it is drawn when a fix comes early', () => {
    startAt({});
    screen.rerender(mapWith({ lat: 60.004, at: 4000 }));
    wait(2000);
    screen.rerender(mapWith({ lat: 60.01, at: 8000 }));
    expect(marker().coordinate.latitude).toBeCloseTo(60.002, 4);
    wait(2000);
    expect(marker().coordinate.latitude).toBeCloseTo(60.006, 4);
  });

  it('does not jump when two fixes come close together', () => {
    startAt({});
    screen.rerender(mapWith({ lat: 60.004, at: 4000 }));
    screen.rerender(mapWith({ lat: 60.004, at: 4050 }));

    wait(1000);
    expect(marker().coordinate.latitude).toBeCloseTo(60.001, 4);
  });

  it('ignores a fix that comes late', () => {
    startAt({});
    screen.rerender(mapWith({ lat: 60.004, at: 8000 }));
    screen.rerender(mapWith({ lat: 59, at: 4000 }));
    wait(9000);
    expect(marker().coordinate.latitude).toBe(60.004);
  });

  it.each([
    [350, 10, 370],
    [10, 350, -10],
    [90, 200, 200],
  ])('turns the short way from %d° to %d°', (from, to, rotation) => {
    startAt({ heading: from });
    screen.rerender(mapWith({ heading: to, at: 4000 }));
    wait(1000);
    expect(marker().rotation).toBe(rotation);
  });
});

describe('the camera', () => {
  it('moves only when its value or its key changes', () => {
    render(<MapView camera={camera} />);
    layOutMap();
    animateCamera.mockClear();

    screen.rerender(<MapView camera={{ centre: { ...centre }, zoom: 14 }} />);
    expect(animateCamera).not.toHaveBeenCalled();
    screen.rerender(<MapView camera={camera} cameraKey={1} />);
    expect(animateCamera).toHaveBeenCalledTimes(1);
  });

  it('fits a lone point on a map smaller than its padding', () => {
    render(<MapView camera={{ fit: [centre] }} />);
    layOutMap({ width: 60, height: 30 });
    expect(animateCamera).toHaveBeenLastCalledWith(
      expect.objectContaining({ zoom: 17 }),
    );
  });

  it('takes in a route that swings wide of its stops', () => {
    const polyline = encode([
      [60, 25],
      [60, 25.2],
      [60, 25],
    ]);
    render(
      <MapView camera={{ fit: [centre] }} route={{ polyline, gaps: [] }} />,
    );
    layOutMap();
    expect(animateCamera.mock.lastCall[0].center.longitude).toBeCloseTo(25.1);
  });
});

it('dashes the gaps of a route, and not its road', () => {
  const polyline = encode([
    [60, 25],
    [60.1, 25],
  ]);
  render(
    <MapView
      camera={camera}
      route={{ polyline, gaps: [[centre, { lat: 59.99, lng: 25 }]] }}
    />,
  );
  layOutMap();
  expect(
    screen.getAllByTestId('line').map(line => !!line.props.lineDashPattern),
  ).toEqual([false, true]);
});

it('moves the pin by a drag or a tap', () => {
  const onMove = jest.fn();
  const at = (latitude: number) => ({
    nativeEvent: { coordinate: { latitude, longitude: 25 } },
  });
  render(<MapView camera={camera} pin={{ point: centre, onMove }} />);
  layOutMap();

  fireEvent(screen.getByLabelText('Pin'), 'dragEnd', at(60.1));
  fireEvent.press(screen.getByTestId('google-map'), at(60.2));
  expect(onMove.mock.calls).toEqual([
    [{ lat: 60.1, lng: 25 }],
    [{ lat: 60.2, lng: 25 }],
  ]);
});

it('credits the data that addresses and routes come from', async () => {
  const attribution =
    '© OpenStreetMap contributors · National address register';
  standInServer.on(endpoints.getService, () => ({ attribution }) as Service);
  render(<MapView camera={camera} />);
  layOutMap();

  await screen.findByText('© OpenStreetMap contributors');
  fireEvent.press(screen.getByRole('button', { name: 'Map data' }));
  expect(
    await screen.findByText('National address register'),
  ).toBeOnTheScreen();
});
