import { readdirSync } from 'node:fs';

import { ASSET_NOTICES, PACKAGE_NOTICES } from '@/src/data/notices.generated';

import { listShippedPackages } from '../shippedPackages';

describe('the output of `npx tsx scripts/licenses/main.ts`', () => {
  it('has a notice for every shipped package', () => {
    const noticeNames = new Set(PACKAGE_NOTICES.map((notice) => notice.name));

    expect(listShippedPackages().filter(({ name }) => !noticeNames.has(name))).toEqual([]);
  });

  it('has a notice for every file of assets/licenses', () => {
    expect(ASSET_NOTICES.map(({ name, license }) => `${name}-${license}.txt`)).toEqual(
      readdirSync('assets/licenses'),
    );
  });
});
