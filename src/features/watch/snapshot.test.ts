import { readFileSync } from 'node:fs';

import { SNAPSHOT_VERSION, WEATHER_ICONS } from './snapshot';
import example from './snapshot.example.json';

const EXAMPLES_BY_TYPE = {
  Snapshot: example,
  SpeedReading: example.speed,
  SpeedLimit: example.speed.limit,
  HeadingReading: example.heading,
  AltitudeReading: example.altitude,
  PositionReading: example.position,
  WeatherReading: example.weather,
};

const WATCH_APPS = [
  {
    language: 'Kotlin',
    path: 'android/wear/src/main/java/app/trigpoint/wear/data/Snapshot.kt',
    createTypePattern: typeName => new RegExp(`data class ${typeName}\\(([^)]+)\\)`),
    fieldPattern: /val (\w+):/g,
    iconPattern: /@SerialName\("(\w+)"\)/g,
    versionPattern: /SNAPSHOT_VERSION = (\d+)/g,
  },
  {
    language: 'Swift',
    path: 'ios/TrigpointWatch/Data/Snapshot.swift',
    createTypePattern: typeName => new RegExp(`struct ${typeName}: \\w+ \\{([^}]+)\\}`),
    fieldPattern: /let (\w+):/g,
    iconPattern: /^ {2}case (\w+)$/gm,
    versionPattern: /snapshotVersion = (\d+)/g,
  },
];

function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(([, capture]) => capture);
}

describe.each(WATCH_APPS)('the $language watch app', app => {
  const source = readFileSync(app.path, 'utf8');

  it.each(Object.keys(EXAMPLES_BY_TYPE))("declares the example's fields in %s", typeName => {
    const [, declaration] = source.match(app.createTypePattern(typeName));

    expect(listCaptures(declaration, app.fieldPattern)).toEqual(
      Object.keys(EXAMPLES_BY_TYPE[typeName]),
    );
  });

  it('declares every weather icon', () => {
    expect(listCaptures(source, app.iconPattern)).toEqual(WEATHER_ICONS);
  });

  it("accepts the phone's snapshot version", () => {
    expect(listCaptures(source, app.versionPattern)).toEqual([String(SNAPSHOT_VERSION)]);
  });
});
