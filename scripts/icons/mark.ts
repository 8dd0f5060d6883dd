/** Stavelet's mark: a five-line staff bent into an S, with one note on it. Lengths are in pixels. */
export const IMAGE_SIZE = 1024;

const STAFF_SPACE = 38;
const LINE_WIDTH = 19;
const BEND_RADIUS = 124;
/** From the centre of the mark to the centre of a bend, and to the end of an arm. */
const BEND_X = 56;
const ARM_X = 236;
const NOTE_CLEARANCE = 18;

export interface MarkStyle {
  readonly staffColor: string;
  readonly noteColor: string;
  readonly backgroundColor?: string;
  readonly scale: number;
}

/** `offset` is the distance from the middle line, positive towards the outside of the upper bend. */
function createStaffLinePath(offset: number): string {
  const upperRadius = BEND_RADIUS + offset;
  const lowerRadius = BEND_RADIUS - offset;
  return [
    `M ${ARM_X} ${-2 * BEND_RADIUS - offset} H ${-BEND_X}`,
    `a ${upperRadius} ${upperRadius} 0 0 0 0 ${2 * upperRadius} H ${BEND_X}`,
    `a ${lowerRadius} ${lowerRadius} 0 0 1 0 ${2 * lowerRadius} H ${-ARM_X}`,
  ].join(' ');
}

function createNoteSvg(color: string, outlineWidth: number): string {
  return `<g fill="${color}" stroke="${color}" stroke-width="${outlineWidth}" transform="translate(-8 -8)">
    <ellipse rx="86" ry="62" transform="rotate(-22)" />
    <rect x="57" y="-240" width="26" height="234" rx="13" />
  </g>`;
}

export function createMarkSvg({ staffColor, noteColor, backgroundColor, scale }: MarkStyle): string {
  const staffPath = [-2, -1, 0, 1, 2].map((line) => createStaffLinePath(line * STAFF_SPACE)).join(' ');
  const square = `x="${-IMAGE_SIZE / 2}" y="${-IMAGE_SIZE / 2}" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}"`;
  return `<svg width="${IMAGE_SIZE}" height="${IMAGE_SIZE}" style="background: ${backgroundColor ?? 'none'}">
    <g transform="translate(${IMAGE_SIZE / 2} ${IMAGE_SIZE / 2}) scale(${scale})">
      <mask id="clearance"><rect ${square} fill="white" />${createNoteSvg('black', 2 * NOTE_CLEARANCE)}</mask>
      <path d="${staffPath}" mask="url(#clearance)" fill="none" stroke="${staffColor}"
        stroke-width="${LINE_WIDTH}" stroke-linecap="round" />
      ${createNoteSvg(noteColor, 0)}
    </g>
  </svg>`;
}
