import { getOpenWithPath } from '@/src/components/import/openWith';

export function redirectSystemPath({ path }: { path: string }): string {
  return getOpenWithPath(path) ?? path;
}
