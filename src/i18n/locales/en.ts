import common from './en/common.json';
import addressFinder from './en/addressFinder.json';
import altimeter from './en/altimeter.json';
import compass from './en/compass.json';
import distanceArea from './en/distanceArea.json';
import findDevice from './en/findDevice.json';
import gpsAlarm from './en/gpsAlarm.json';
import gpsTime from './en/gpsTime.json';
import home from './en/home.json';
import level from './en/level.json';
import myLocation from './en/myLocation.json';
import onboarding from './en/onboarding.json';
import places from './en/places.json';
import platform from './en/platform.json';
import satellites from './en/satellites.json';
import sensors from './en/sensors.json';
import settings from './en/settings.json';
import speedometer from './en/speedometer.json';
import tracks from './en/tracks.json';
import watch from './en/watch.json';
import weather from './en/weather.json';

export default {
  common,
  addressFinder,
  altimeter,
  compass,
  distanceArea,
  findDevice,
  gpsAlarm,
  gpsTime,
  home,
  level,
  myLocation,
  onboarding,
  places,
  platform,
  satellites,
  sensors,
  settings,
  speedometer,
  tracks,
  watch,
  weather,
};
