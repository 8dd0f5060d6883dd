import { readFileSync } from 'node:fs';
import path from 'node:path';

interface LockedPackage {
  readonly license?: string;
  readonly dependencies?: Record<string, string>;
}

export interface ShippedPackage {
  readonly name: string;
  readonly license: string;
  readonly directory: string;
}

/** Dependencies of runtime packages that run only on the build machine. */
const BUILD_TOOL_PATTERNS = [
  /^(@types|@testing-library)\//,
  /^(@babel\/(?!runtime$)|babel-|metro)/,
  /^(@bugsnag\/cli|bugsnag-build-reporter)$/,
  /^@expo\/(cli|config|env|fingerprint|metro|plist|prebuild-config|image-utils|local-build-cache-provider)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin|metro-config)$/,
  /^(expo-modules-autolinking|hermes-compiler|react-devtools-core|tinyglobby|xml2js|yargs|commander)$/,
];

/** Returns the packages that the app's `dependencies` reach in package-lock.json, sorted by name. */
export function listShippedPackages(): ShippedPackage[] {
  const lockedPackages: Record<string, LockedPackage> = JSON.parse(
    readFileSync('package-lock.json', 'utf8'),
  ).packages;
  const shippedPackages = new Map<string, ShippedPackage>();

  function resolveDirectory(name: string, parentDirectory: string): string {
    const directory = path.posix.join(parentDirectory, 'node_modules', name);
    if (directory in lockedPackages) return directory;
    if (parentDirectory === '.') throw new Error(`dependency ${name} is not in package-lock.json`);
    return resolveDirectory(name, path.posix.dirname(parentDirectory));
  }

  function addDependencies({ dependencies = {} }: LockedPackage, parentDirectory: string): void {
    for (const name of Object.keys(dependencies)) {
      if (BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) continue;
      const directory = resolveDirectory(name, parentDirectory);
      if (shippedPackages.has(directory)) continue;
      shippedPackages.set(directory, {
        name,
        directory,
        license: lockedPackages[directory].license ?? 'See notice',
      });
      addDependencies(lockedPackages[directory], directory);
    }
  }

  addDependencies(lockedPackages[''], '.');
  return [...shippedPackages.values()].sort((left, right) => left.name.localeCompare(right.name, 'en'));
}
