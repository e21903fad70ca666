// Every length is in points. The side margins leave room for a binding.
const margins = { top: 50, right: 58, bottom: 58, left: 58 };

const sheet = (width, height) => ({
  width,
  height,
  margins,
  area: {
    width: width - margins.left - margins.right,
    height: height - margins.top - margins.bottom,
  },
});

export const PAPERS = { a4: sheet(595, 842), letter: sheet(612, 792) };

const LETTER_REGIONS = 'AS BZ CA CL CO CR DO GT GU HN MP MX NI PA PH PR SV US VE VI';

export const paperOfRegion = (region) =>
  LETTER_REGIONS.split(' ').includes(region) ? 'letter' : 'a4';
