// Engraves files as pages, as parts and at phone width, and lists their collisions and faults.
// Usage: npx tsx scripts/engraving/check.ts FILE...
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { drawShapes } from '@/src/engraving/drawing';
import type { Page, SystemGeometry } from '@/src/engraving/types';
import { importScore } from '@/src/formats/importScore';
import { completeTask } from '@/src/score/task';
import type { Score } from '@/src/score/types';
import { describeShape, findCollisions, findShapesOutside } from '@/testing/engraving/collisions';
import { engraveAllPages, engraveSystems, PHONE_WIDTH_SPACES } from '@/testing/engraving/engrave';

type Surface = Page | SystemGeometry;

const LAYOUTS: Record<string, (score: Score) => Surface[]> = {
  score: (score) => engraveAllPages(score),
  parts: (score) => engraveAllPages(score, { content: { kind: 'allParts' }, pageSize: 'letter' }),
  phone: (score) => engraveSystems(score, PHONE_WIDTH_SPACES),
};

function listFaults(surface: Surface): string[] {
  const faults = findShapesOutside(surface).map((shape) => `${describeShape(shape)} is out of bounds`);
  return /NaN|Infinity|undefined/.test(drawShapes(surface.shapes).inkPath)
    ? [...faults, 'path data is not numeric']
    : faults;
}

function checkFiles(paths: readonly string[]): void {
  const collisionCounts: Record<string, number> = { score: 0, parts: 0, phone: 0 };
  let measureCount = 0;
  let faultCount = 0;
  for (const path of paths) {
    const { score } = completeTask(importScore(new Uint8Array(readFileSync(path)), basename(path)));
    measureCount += score.measures.length;
    for (const [layoutName, layOut] of Object.entries(LAYOUTS)) {
      const surfaces = layOut(score);
      const faults = surfaces.flatMap(listFaults);
      const collisions = surfaces
        .flatMap(({ shapes }) => findCollisions(shapes))
        .map((pair) => pair.map(describeShape).join(' overlaps '));
      for (const message of [...faults, ...collisions])
        console.log(`${basename(path)}, ${layoutName}: ${message}`);
      collisionCounts[layoutName] += collisions.length;
      faultCount += faults.length;
    }
  }
  console.log(
    `${paths.length} files, ${measureCount} measures, ${faultCount} faults; collisions: ${JSON.stringify(collisionCounts)}`,
  );
  process.exitCode = faultCount > 0 ? 1 : 0;
}

checkFiles(process.argv.slice(2));
