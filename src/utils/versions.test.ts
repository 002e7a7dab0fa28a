import { getUpdateRequirement } from './versions';

test.each([
  { appVersion: '1.10.0', latestVersion: '1.9.0', minVersion: '1.9.0', expected: 'none' },
  { appVersion: '1.9.0', latestVersion: '1.9.0', minVersion: '1.9.0', expected: 'none' },
  { appVersion: '1.9.0', latestVersion: '1.10.0', minVersion: '1.9.0', expected: 'optional' },
  { appVersion: '1.9.0', latestVersion: '1.10.0', minVersion: '1.10.0', expected: 'required' },
  { appVersion: '1.9.0', latestVersion: 'latest', minVersion: '', expected: 'none' },
])(
  '$appVersion against latest $latestVersion and minimum $minVersion is $expected',
  ({ appVersion, expected, ...versions }) => {
    expect(getUpdateRequirement(appVersion, versions)).toBe(expected);
  },
);
