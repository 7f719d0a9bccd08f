export type UnitSystem = 'metric' | 'imperial';

export type NorthReference = 'magnetic' | 'true';

export type CoordinateFormat = 'decimal' | 'dms' | 'utm' | 'mgrs';

/** A formatted measurement. The parts are separate because a readout styles them differently. */
export type Quantity = { value: string; unit: string };
