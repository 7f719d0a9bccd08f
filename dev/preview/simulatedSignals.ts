import type { Constellation, GnssSignal } from '../../src/shared/services/gnss';

const MIN_USED_CN0_DB_HZ = 25;

type SatelliteRow = [
  satelliteId: number,
  cn0DbHz: number,
  azimuthDeg: number,
  elevationDeg: number,
];

const SKY: [Constellation, SatelliteRow[]][] = [
  [
    'gps',
    [
      [5, 45, 212, 62],
      [13, 42, 128, 48],
      [15, 39, 268, 40],
      [20, 35, 82, 27],
      [30, 31, 172, 22],
      [18, 17, 326, 11],
    ],
  ],
  [
    'galileo',
    [
      [4, 44, 98, 70],
      [11, 37, 240, 24],
      [19, 36, 52, 44],
      [27, 19, 152, 8],
    ],
  ],
  [
    'glonass',
    [
      [7, 41, 305, 58],
      [8, 34, 198, 38],
      [22, 28, 22, 20],
      [14, 16, 286, 12],
    ],
  ],
  [
    'beidou',
    [
      [21, 40, 158, 52],
      [34, 33, 308, 31],
      [26, 30, 110, 16],
      [42, 14, 56, 9],
    ],
  ],
];

export const SIMULATED_SIGNALS: GnssSignal[] = SKY.flatMap(([constellation, rows]) =>
  rows.map(([satelliteId, cn0DbHz, azimuthDeg, elevationDeg]) => ({
    constellation,
    satelliteId,
    cn0DbHz,
    azimuthDeg,
    elevationDeg,
    isUsedInFix: cn0DbHz >= MIN_USED_CN0_DB_HZ,
  })),
);
