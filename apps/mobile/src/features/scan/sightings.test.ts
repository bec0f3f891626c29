import { Sightings } from './sightings';

test('a code is new again only after it has been out of view', () => {
  const sightings = new Sightings();
  const times = [0, 100, 2000, 4000, 7000];
  expect(times.map((time) => sightings.isNew('a', time))).toEqual([true, false, false, false, true]);
});

test('time with the camera off is no absence', () => {
  const sightings = new Sightings();
  sightings.isNew('earlier', 0);
  sightings.isNew('last', 5000);
  sightings.resume(60_000);
  expect([sightings.isNew('last', 60_100), sightings.isNew('earlier', 60_100)]).toEqual([false, true]);
});
