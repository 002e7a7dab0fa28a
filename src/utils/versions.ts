import { compare, validate } from 'compare-versions';

export type UpdateRequirement = 'none' | 'optional' | 'required';

interface PublishedVersions {
  latestVersion: string;
  minVersion: string;
}

/** A malformed version is below nothing, so that it cannot lock anyone out. */
function isBelow(version: string, otherVersion: string): boolean {
  return validate(version) && validate(otherVersion) && compare(version, otherVersion, '<');
}

export function getUpdateRequirement(
  appVersion: string,
  { latestVersion, minVersion }: PublishedVersions,
): UpdateRequirement {
  if (isBelow(appVersion, minVersion)) return 'required';
  return isBelow(appVersion, latestVersion) ? 'optional' : 'none';
}
