import { addDaysWithoutService, findNextSetupStep } from './eventSetup';

const EVENT = { startDate: '2027-07-31', endDate: '2027-08-02' };
const EARLIER_DATE = '2027-07-01';
const COMPLETE_SUMMARY = {
  participantCount: 3,
  riderCount: 1,
  driverCount: 1,
  groupCount: 0,
  stopCount: 2,
  vehicleCount: 1,
  matchCount: 0,
  pendingRideCount: 0,
  onDutyVehicleCount: 0,
  serviceDates: ['2027-07-31', '2027-08-01', '2027-08-02'],
};

describe('findNextSetupStep', () => {
  test.each([
    [{ stopCount: 1, vehicleCount: 0 }, { name: 'stops' }],
    [{ vehicleCount: 0, driverCount: 0 }, { name: 'vehicles' }],
    [{ driverCount: 0, riderCount: 0 }, { name: 'drivers' }],
    [{ riderCount: 0, serviceDates: [] }, { name: 'riders' }],
    [{ serviceDates: [] }, { name: 'serviceHours' }],
    [
      { serviceDates: ['2027-07-31'] },
      { name: 'serviceDay', date: '2027-08-01' },
    ],
    [{}, null],
  ])('for %j returns %j', (changes, expectedStep) => {
    const summary = { ...COMPLETE_SUMMARY, ...changes };

    expect(findNextSetupStep(EVENT, summary, EARLIER_DATE)).toEqual(
      expectedStep,
    );
  });

  test('ignores past days without service', () => {
    const summary = { ...COMPLETE_SUMMARY, serviceDates: ['2027-08-02'] };

    expect(findNextSetupStep(EVENT, summary, '2027-08-02')).toBeNull();
  });
});

describe('addDaysWithoutService', () => {
  test('orders the missing event days among the saved ones', () => {
    const windows = [{ start: '08:00', end: '20:00' }];
    const days = [
      { date: '2027-07-29', windows },
      { date: '2027-08-01', windows },
    ];

    expect(addDaysWithoutService(EVENT, days)).toEqual([
      days[0],
      { date: '2027-07-31', windows: [] },
      days[1],
      { date: '2027-08-02', windows: [] },
    ]);
  });

  test('adds nothing to an unrestricted event', () => {
    expect(addDaysWithoutService(EVENT, [])).toEqual([]);
  });
});
