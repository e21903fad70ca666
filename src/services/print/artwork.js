import { markup } from './markup';

// These are drawings, not CSS backgrounds, so that they print where backgrounds are left out.

const arch = (width, height) =>
  `M0 ${height}V${width / 2}a${width / 2} ${width / 2} 0 0 1 ${width} 0V${height}z`;

const rays = (angles, from, length) =>
  angles.map((angle) => markup`<path d="M0 -${from}v-${length}" transform="rotate(${angle})"/>`);

/** A window in the child's color, with the sun rising over water. The title lies on the water. */
export function coverArt({ swatch, accent, page }, ratio) {
  const foot = Math.round(480 * ratio);
  const horizon = foot - 290;
  const water = (drop, curve) => `M0 ${horizon + drop}${curve}V${foot}H0z`;
  const far = water(0, 'c80-26 160-22 240 0s160 22 240-8');
  return markup`<svg viewBox="0 0 480 ${foot}" aria-hidden="true">
    <path d="${arch(480, foot - 2)}" fill="${swatch}"/>
    <g transform="translate(240 ${horizon - 62})" fill="${page}">
      <circle r="88"/>
      <g stroke="${page}" stroke-width="7" stroke-linecap="round">
        ${rays([-80, -40, 0, 40, 80], 114, 62)}${rays([-60, -20, 20, 60], 114, 32)}
      </g>
    </g>
    <path d="${far}" fill="${swatch}"/>
    <g fill="${accent}">
      <path d="${far}" opacity="0.3"/>
      <path d="${water(26, 'c90 30 160 18 240 4s160-14 240 12')}" opacity="0.48"/>
      <path d="${water(76, 'c80-22 160-18 240-4s160 22 240-4')}"/>
    </g>
  </svg>`;
}

/** The cover's window, small and pale, with a summer's number in the sun. It stands for a photo. */
export const emblem = ({ swatch, accent, tint, page }, number) =>
  markup`<svg viewBox="0 0 150 180" aria-hidden="true">
    <path d="${arch(150, 179)}" fill="${tint}"/>
    <circle cx="75" cy="92" r="44" fill="${page}"/>
    <text x="75" y="105" font-size="40" text-anchor="middle" fill="${accent}">${number}</text>
    <path d="M0 130c25-10 50-9 75-1s50 8 75-3v53H0z" fill="${swatch}"/>
    <path d="M0 152c28 10 50 7 75 2s50-5 75 3v23H0z" fill="${accent}"/>
  </svg>`;

export const smallSun = ({ swatch }) =>
  markup`<svg class="sun" viewBox="-30 -30 60 32" aria-hidden="true">
    <path d="M-14 0a14 14 0 0 1 28 0z" fill="${swatch}"/>
    <g stroke="${swatch}" stroke-width="2" stroke-linecap="round">
      ${rays([-72, -36, 0, 36, 72], 20, 7)}
    </g>
  </svg>`;

export const CHECK = markup`<svg viewBox="0 0 10 10" aria-hidden="true"><path d="M1 6l3 3l5-7"/></svg>`;
