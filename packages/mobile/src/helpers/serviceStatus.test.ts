import { getServiceStatus } from './serviceStatus';

const firstWindow = {
  startsAt: '2027-07-13T06:00:00Z',
  endsAt: '2027-07-13T18:00:00Z',
};
const secondWindow = {
  startsAt: '2027-07-14T06:00:00Z',
  endsAt: '2027-07-14T18:00:00Z',
};

function getStatusAt(time: string) {
  return getServiceStatus(
    { isRestricted: true, windows: [firstWindow, secondWindow] },
    Date.parse(time),
  );
}

describe('getServiceStatus', () => {
  test('is unrestricted for an event without service hours', () => {
    expect(getServiceStatus({ isRestricted: false, windows: [] }, 0)).toEqual({
      state: 'unrestricted',
    });
  });

  test.each([firstWindow.startsAt, '2027-07-13T18:00:59Z'])(
    'runs until the end of the window at %s',
    time => {
      expect(getStatusAt(time)).toEqual({
        state: 'running',
        changesAt: firstWindow.endsAt,
      });
    },
  );

  test('is paused until the next window starts', () => {
    expect(getStatusAt('2027-07-13T18:01:00Z')).toEqual({
      state: 'paused',
      changesAt: secondWindow.startsAt,
    });
  });

  test('has ended after the last window', () => {
    expect(getStatusAt('2027-07-14T18:01:00Z')).toEqual({ state: 'ended' });
  });
});
