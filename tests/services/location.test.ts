import { getForegroundPermissionsAsync, getLastKnownPositionAsync } from 'expo-location';

import { location } from '@/services/location';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

beforeEach(() => {
  getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 55.95, longitude: -3.37, altitude: 41 },
  });
});

test('a position is rounded to whole degrees', async () => {
  expect(await location.roughPosition()).toEqual({ latitude: 56, longitude: -3 });
});

test('a denied permission gives no position and no error', async () => {
  getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await location.roughPosition()).toBeNull();
});

test('location that is switched off gives no position and no error', async () => {
  getLastKnownPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await location.roughPosition()).toBeNull();
});
