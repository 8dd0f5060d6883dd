// The router decodes percent escapes in a parameter, and a content URI needs its own unchanged.
// The URI therefore travels as hexadecimal.
import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { strFromU8, strToU8 } from 'fflate';

import { createId } from '@/src/score/id';

const FILE_URI_PATTERN = /^(file|content):\/\//;
const HEX_PATTERN = /^([\da-f]{2})+$/;

export type OpenWithParameters = {
  file?: string;
  /** Tells two requests for the same file apart while the Import sheet stays open. */
  requestId?: string;
};

/** Returns the route that imports `url`, or `null` when `url` is not a file. */
export function getOpenWithPath(url: string): string | null {
  return FILE_URI_PATTERN.test(url) ? `/import?file=${toHex(strToU8(url))}&requestId=${createId()}` : null;
}

/** Returns the URI in the `file` parameter of that route, or `null` when it holds none. */
export function parseFileParameter(parameter = ''): string | null {
  const uri = HEX_PATTERN.test(parameter) ? strFromU8(fromHex(parameter)) : '';
  return FILE_URI_PATTERN.test(uri) ? uri : null;
}
