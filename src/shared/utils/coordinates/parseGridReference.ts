import Mgrs, { Utm } from 'geodesy/mgrs.js';
import { decode } from 'pluscodes';

import type { LatLon } from '../../types/geo';

const PLUS_CODE_DIGIT = '[23456789CFGHJMPQRVWX]';
const FULL_PLUS_CODE = new RegExp(
  String.raw`(?:^|[\s/=])(${PLUS_CODE_DIGIT}{8})(?:\+|%2B)(${PLUS_CODE_DIGIT}{2,7})\b`,
);
const SHORT_PLUS_CODE = new RegExp(
  String.raw`(?:^|[\s/])${PLUS_CODE_DIGIT}{4,6}\+${PLUS_CODE_DIGIT}{2,3}\b`,
);
const UTM_PATTERN =
  /^(?:UTM:? )?(?:ZONE )?(\d{1,2}) ?([C-HJ-NP-X]),? (?:E:? ?)?(\d{6,7}(?:\.\d+)?) ?M? ?E?,? (?:N:? ?)?(\d{1,8}(?:\.\d+)?) ?M? ?N?$/;
const MGRS_PATTERN =
  /^(?:MGRS:? |USNG:? )?(\d{1,2}) ?([C-HJ-NP-X]) ?([A-HJ-NP-Z]) ?([A-HJ-NP-V]) ?(\d{2,5}) ?(\d{2,5})$/;

const BAND_LETTERS = 'CDEFGHJKLMNPQRSTUVWX';
const BAND_TOLERANCE_DEG = 0.05;
/** MGRS row letters repeat at this distance. */
const ROW_REPETITION_M = 2_000_000;

function isInBand({ lat }: LatLon, band: string): boolean {
  const southDeg = BAND_LETTERS.indexOf(band) * 8 - 80;
  const northDeg = southDeg + (band === 'X' ? 12 : 8);
  return lat >= southDeg - BAND_TOLERANCE_DEG && lat <= northDeg + BAND_TOLERANCE_DEG;
}

/** geodesy throws on a zone, square, easting or northing that does not exist. */
function convertToPosition(createUtm: () => Utm): LatLon | null {
  try {
    const { lat, lon } = createUtm().toLatLon();
    return { lat, lon };
  } catch {
    return null;
  }
}

export function parsePlusCode(text: string): LatLon | null {
  const match = FULL_PLUS_CODE.exec(text.toUpperCase());
  const area = match && decode(`${match[1]}+${match[2]}`);
  return area && { lat: area.latitude, lon: area.longitude };
}

/** A short code repeats every 100 km, so it has no position without its locality. */
export function containsShortPlusCode(text: string): boolean {
  return SHORT_PLUS_CODE.test(text.toUpperCase());
}

/** The letter is a latitude band. N and S mean the hemisphere when the northing lies outside that band. */
export function parseUtm(text: string): LatLon | null {
  const [, zone, letter, easting, northing] = UTM_PATTERN.exec(text.toUpperCase()) ?? [];
  if (!letter) {
    return null;
  }
  const convert = (hemisphere: 'N' | 'S'): LatLon | null =>
    convertToPosition(() => new Utm(Number(zone), hemisphere, Number(easting), Number(northing)));
  const position = convert(letter >= 'N' ? 'N' : 'S');
  if (letter === 'N' || (position && isInBand(position, letter))) {
    return position;
  }
  return letter === 'S' ? convert('S') : null;
}

/** Returns the centre of the square that the reference names. */
export function parseMgrs(text: string): LatLon | null {
  const [, zone, band, column = '', row = '', ...digitGroups] =
    MGRS_PATTERN.exec(text.toUpperCase()) ?? [];
  const digits = digitGroups.join('');
  const hasUnequalGroups =
    / \d+ \d+$/.test(text) && digitGroups[0]?.length !== digitGroups[1]?.length;
  if (!band || digits.length % 2 !== 0 || hasUnequalGroups) {
    return null;
  }
  const precision = digits.length / 2;
  const squareSizeM = 10 ** (5 - precision);
  const eastingM = (Number(digits.slice(0, precision)) + 0.5) * squareSizeM;
  const northingM = (Number(digits.slice(precision)) + 0.5) * squareSizeM;
  // At the southern edge of some bands, geodesy chooses the repetition of the row north of the right one.
  const candidates = [0, -ROW_REPETITION_M].map(offsetM =>
    convertToPosition(() => {
      const utm = new Mgrs(Number(zone), band, column, row, eastingM, northingM).toUtm();
      return new Utm(utm.zone, utm.hemisphere, utm.easting, utm.northing + offsetM);
    }),
  );
  return candidates.find(position => position && isInBand(position, band)) ?? null;
}
