import { compareVersions } from '@midwatch/core';

export const VERSIONS = ['1.5.11', '1.7.4', '1.8.1', '1.9.6', 'main', 'cloud'] as const;
export type Version = (typeof VERSIONS)[number];

/** Appwrite's main branch still calls itself 1.9.6, and Cloud is played as that release. */
export function reportedVersion(version: Version): string {
  return version === 'main' || version === 'cloud' ? '1.9.6' : version;
}

export function atLeast(version: Version, release: string): boolean {
  return compareVersions(reportedVersion(version), release) >= 0;
}
