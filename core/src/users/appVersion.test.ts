import { getUpdateStatus } from './appVersion';

test.each([
  ['1.0.0', '1.0.0', '1.0.0', 'upToDate'],
  ['1.9.0', '1.10.0', '1.0.0', 'available'],
  ['1.10.0', '1.9.0', '1.0.0', 'upToDate'],
  ['1.0.9', '1.0.10', '1.0.9', 'available'],
  ['2.0.0', '1.99.99', '1.0.0', 'upToDate'],
  ['1.9.0', '2.0.0', '1.10.0', 'required'],
  ['1.0.0', '1.0.0', '1.1.0', 'required'],
  ['1.2', '1.2.0', '1.2.0', 'upToDate'],
  ['1.2.0', ' v1.3 ', '1.0.0', 'available'],
  ['1.2.0-rc.1', '1.2.0', '1.0.0', 'available'],
  ['1.2.0', '1.2.0+45', '1.0.0', 'upToDate'],
  ['1.0.0', 'soon', '', 'upToDate'],
])(
  'app %j with latest %j and minimum %j is %s',
  (appVersion, latestVersion, minVersion, expectedStatus) => {
    expect(getUpdateStatus(appVersion, { latestVersion, minVersion })).toBe(
      expectedStatus,
    );
  },
);

test('an absent config is upToDate', () => {
  expect(getUpdateStatus('1.0.0', null)).toBe('upToDate');
});

test('a config without minVersion still reports latestVersion', () => {
  expect(getUpdateStatus('1.0.0', { latestVersion: '1.1.0' })).toBe(
    'available',
  );
});
