import { clamp } from '../utils/lists';
import { shiftDay, yearOf, yearsOld } from './days';
import { SUMMER_COUNT } from './limits';

export const HEMISPHERES = ['north', 'south'];

// Regions where most people live south of the equator.
const SOUTHERN_REGIONS =
  'AO AQ AR AS AU BI BO BR BW CC CD CG CK CL CX EC FJ FK GS ID IO KE KM LS MG MU MW MZ NA NC NF NR NU NZ PE PF PG PN PY RE RW SB SC SH SZ TF TK TL TO TV TZ UY VU WF WS YT ZA ZM ZW';

export const hemisphereOfRegion = (region) =>
  SOUTHERN_REGIONS.split(' ').includes(region) ? 'south' : 'north';

const summerWindow = (year, hemisphere) =>
  hemisphere === 'north'
    ? { start: `${year}-06-01`, end: `${year}-08-31` }
    : { start: `${year}-12-01`, end: shiftDay(`${year + 1}-03-01`, -1, 'day') };

/** "2025" in the north, "2025–26" in the south. */
export const seasonLabel = (year, hemisphere) =>
  hemisphere === 'north' ? String(year) : `${year}–${String(year + 1).slice(2)}`;

function firstSeason(near, hemisphere, endFits) {
  let year = yearOf(near) - 1;
  while (!endFits(summerWindow(year, hemisphere).end)) year += 1;
  return year;
}

/** A child's eighteen summers as they stand on `today`. A summer is known by its season's year. */
export function calendarFor(birthDate, hemisphere, today) {
  const firstYear = firstSeason(birthDate, hemisphere, (end) => end > birthDate);
  const lastYear = firstYear + SUMMER_COUNT - 1;
  const comingYear = firstSeason(today, hemisphere, (end) => end >= today);
  const currentYear = clamp(comingYear, firstYear, lastYear);

  function phaseOf(year) {
    if (year > currentYear) return 'future';
    return year === currentYear && comingYear <= lastYear ? 'current' : 'past';
  }

  return {
    firstYear,
    lastYear,
    currentYear,
    /** Whether a summer can be opened. What is kept in any other is hidden. */
    isOpen: (year) => Number.isInteger(year) && year >= firstYear && year <= currentYear,
    chapterOf: (day) => clamp(yearOf(day), firstYear, lastYear),
    summer(year) {
      const { start, end } = summerWindow(year, hemisphere);
      return {
        year,
        start,
        end,
        index: year - firstYear + 1,
        label: seasonLabel(year, hemisphere),
        age: yearsOld(birthDate, start),
        phase: phaseOf(year),
      };
    },
  };
}

export const earliestBirthDate = (today) => shiftDay(today, -SUMMER_COUNT, 'year');

/** The day that a new milestone of a chapter starts on: in that year, between birth and today. */
export const startingDayIn = (summer, birthDate, today) =>
  summer.year === yearOf(today) ? today : clamp(summer.start, birthDate, today);
