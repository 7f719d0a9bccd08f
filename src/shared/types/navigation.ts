import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { LatLon, NamedPosition } from './geo';

/** The position picker returns its result in these params, through `popTo`. */
type PickerResultParams = { pickedPosition?: NamedPosition };

export type PickerReturnRoute = 'PlaceForm' | 'Compass' | 'GpsAlarmEditor' | 'Distance';

export type RootStackParamList = {
  Onboarding: undefined;
  Home: undefined;
  EditTools: undefined;
  Settings: undefined;
  Licenses: undefined;
  AddressFinder: undefined;
  MyLocation: undefined;
  PhotoShare: undefined;
  Places: undefined;
  /** Edits the place with `placeId`, or creates one at `pickedPosition`. */
  PlaceForm: ({ placeId?: string } & PickerResultParams) | undefined;
  PositionPicker: {
    returnRoute: PickerReturnRoute;
    initialSource?: 'map' | 'places' | 'coordinates';
    initialPosition?: LatLon;
  };
  Speedometer: undefined;
  Trips: undefined;
  Compass: PickerResultParams | undefined;
  Altimeter: undefined;
  Level: undefined;
  Sensors: undefined;
  GpsTime: undefined;
  Satellites: undefined;
  Tracks: undefined;
  TrackDetail: { trackId: string };
  Trekking: { followedTrackId?: string } | undefined;
  Distance: PickerResultParams | undefined;
  Area: { shapeId?: string } | undefined;
  AreaShapes: undefined;
  GpsAlarms: undefined;
  /** Edits the alarm with `alarmId`, or creates one at `pickedPosition`. */
  GpsAlarmEditor: ({ alarmId?: string } & PickerResultParams) | undefined;
  GpsAlarmRinging: undefined;
  FindDevice: undefined;
  /** Shows the log of the device with `code`, or this phone's log without one. */
  DeviceLog: { code?: string } | undefined;
  Weather: undefined;
  WeatherAlert: { alertId: string };
  WeatherMap: undefined;
};

export type RouteName = keyof RootStackParamList;

/** The routes that Home opens. */
export type ToolRouteName =
  | 'AddressFinder'
  | 'MyLocation'
  | 'Places'
  | 'Speedometer'
  | 'Compass'
  | 'Altimeter'
  | 'Level'
  | 'Sensors'
  | 'GpsTime'
  | 'Satellites'
  | 'Tracks'
  | 'Trekking'
  | 'Distance'
  | 'Area'
  | 'GpsAlarms'
  | 'FindDevice'
  | 'Weather';

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootStackParamList, Name>;

export type AppNavigation = NativeStackNavigationProp<RootStackParamList>;
