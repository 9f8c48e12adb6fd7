import { buildRide, buildStop } from '../../../testing/buildRide';
import { buildVehicle } from '../../../testing/buildVehicle';
import { groupRidesByDay, searchRides } from './boardLists';

test.each(['kovac', 'AIRPORT', '4821'])('finds a ride by "%s"', query => {
  const ride = buildRide({
    toStop: buildStop('airport', 'airport'),
    vehicle: buildVehicle(),
  });

  expect(searchRides([buildRide({ rider: null }), ride], query)).toEqual([
    ride,
  ]);
});

test('starts a day at midnight in the event timezone, also when the clocks change', () => {
  const rides = [
    '2027-10-30T22:00:00Z',
    '2027-10-31T22:59:00Z',
    '2027-10-31T23:00:00Z',
  ].map(requestedFor => buildRide({ requestedFor }));

  expect(groupRidesByDay(rides, 'Europe/Zagreb')).toEqual([
    { date: '2027-10-31', rides: rides.slice(0, 2) },
    { date: '2027-11-01', rides: rides.slice(2) },
  ]);
});
