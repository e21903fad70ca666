const SURFACES = {
  light: {
    background: '#F8F5F0',
    card: '#FFFFFF',
    page: '#FFFDF7',
    text: '#1F1B17',
    muted: '#655D54',
    hairline: '#E4DED5',
    border: '#8F867B',
    danger: '#B3261E',
    scrim: 'rgba(31, 27, 23, 0.45)',
  },
  dark: {
    background: '#141312',
    card: '#1F1D1B',
    page: '#221F1B',
    text: '#F3EFE9',
    muted: '#B0A89E',
    hairline: '#3A3632',
    border: '#77706A',
    danger: '#F2A09A',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
};

/** Colors that lie on a photo or a swatch, and so are the same in light and dark. */
export const FIXED = {
  ink: '#1F1B17',
  paper: '#FFFFFF',
  shade: 'rgba(20, 19, 18, 0.72)',
  umber: '#2E1800',
  night: '#000000',
};

/** The names are stored in journals and backups. `light` and `dark` are for text and rings. */
export const CHILD_COLORS = {
  coral: { swatch: '#EE7B63', light: '#A83A25', dark: '#F6A08E' },
  marigold: { swatch: '#F0AE35', light: '#805400', dark: '#F4C567' },
  meadow: { swatch: '#74B05F', light: '#35682A', dark: '#9ACD88' },
  lagoon: { swatch: '#3FB0A6', light: '#12675F', dark: '#74CFC6' },
  sky: { swatch: '#5CA4E0', light: '#1C5E99', dark: '#8FC2EE' },
  lavender: { swatch: '#9B8AE0', light: '#5846AD', dark: '#BBAFF0' },
  rose: { swatch: '#E57FAA', light: '#A12F62', dark: '#F0A5C4' },
  clay: { swatch: '#B58A68', light: '#74502F', dark: '#D2B094' },
};

export const COLOR_NAMES = Object.keys(CHILD_COLORS);

export const RADIUS = { field: 16, tile: 20, card: 24, sheet: 32 };
export const GUTTER = 16;
export const TOUCH = 44;

/** Keeps lines readable on a tablet. */
export const COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' };

export const SHADOW = {
  card: '0 1px 3px rgba(31, 27, 23, 0.06)',
  print: '0 2px 8px rgba(31, 27, 23, 0.18)',
  floating: '0 6px 18px rgba(31, 27, 23, 0.22)',
};

export const FONTS = {
  sans: 'WorkSans_400Regular',
  sansStrong: 'WorkSans_600SemiBold',
  serif: 'Fraunces_400Regular',
  serifStrong: 'Fraunces_600SemiBold',
};

const TINT_SHARE = 0.2;

function tintOver(background, swatch) {
  const channel = (color, at) => parseInt(color.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map((at) =>
    Math.round(channel(swatch, at) * TINT_SHARE + channel(background, at) * (1 - TINT_SHARE)),
  );
  return `rgb(${mixed.join(', ')})`;
}

/** Every color of the app for one scheme ('light' or 'dark') and one child's color. */
export function paletteFor(scheme, colorName) {
  const { swatch, [scheme]: accent } = CHILD_COLORS[colorName];
  const surfaces = SURFACES[scheme];
  return { ...surfaces, swatch, accent, tint: tintOver(surfaces.background, swatch) };
}
