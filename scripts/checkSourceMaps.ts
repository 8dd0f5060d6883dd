// Fails when a production bundle in the directory given as the argument contains development tooling.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_SOURCE_PATTERN = /^(dev|testing|e2e|scripts)\//;
const repositoryRoot = path.join(__dirname, '..');

function readSourcePaths(mapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
  return sources.map((source) => source.replace(repositoryRoot, '').replace(/^\//, ''));
}

const outputDirectory = process.argv[2];
const mapPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).filter((name) =>
  name.endsWith('.map'),
);
const sourcePaths = mapPaths.flatMap((name) => readSourcePaths(path.join(outputDirectory, name)));
const developmentPaths = sourcePaths.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));

if (!sourcePaths.includes('index.tsx'))
  throw new Error(`no source map in ${outputDirectory} lists index.tsx`);
if (developmentPaths.length > 0) throw new Error(`production bundles contain ${developmentPaths.join(', ')}`);
console.log(
  `${mapPaths.length} source maps list ${sourcePaths.length} sources, none of them development tooling`,
);
