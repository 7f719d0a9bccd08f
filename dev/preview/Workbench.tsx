import { useEffect, useRef, useState } from 'react';

import { loadScenarioGroup, SCENARIO_GROUPS } from './loadScenario';
import type { Preview } from './startPreview';

type Switch = { label: string; apply(preview: Preview, isOn: boolean): void };
type Slider = {
  label: string;
  min: number;
  max: number;
  initial: number;
  apply(preview: Preview, value: number): void;
};

const SWITCHES: Switch[] = [
  { label: 'Connection', apply: ({ phone }, isOn) => phone.connectivity.set(isOn) },
  { label: 'GPS signal', apply: ({ simulator }, isOn) => (simulator.hasSignal = isOn) },
  { label: 'App in foreground', apply: ({ phone }, isOn) => phone.appLifecycle.set(isOn) },
  {
    label: 'Location switch',
    apply: ({ phone }, isOn) => (phone.permissions.isLocationEnabled = isOn),
  },
  { label: 'Precise location', apply: ({ phone }, isOn) => (phone.permissions.isPrecise = isOn) },
  {
    label: 'Permissions',
    apply: ({ phone }, isOn) => phone.permissions.setAll(isOn ? 'granted' : 'blocked'),
  },
];

const SLIDERS: Slider[] = [
  {
    label: 'Speed',
    min: 0,
    max: 40,
    initial: 0,
    apply: ({ simulator }, value) => (simulator.speedMs = value),
  },
  {
    label: 'Heading',
    min: 0,
    max: 359,
    initial: 38,
    apply: ({ simulator }, value) => (simulator.magneticHeadingDeg = value),
  },
  {
    label: 'Tilt X',
    min: -10,
    max: 10,
    initial: 2.4,
    apply: ({ simulator }, value) => (simulator.tiltDeg.x = value),
  },
  {
    label: 'Tilt Y',
    min: -10,
    max: 10,
    initial: -1.1,
    apply: ({ simulator }, value) => (simulator.tiltDeg.y = value),
  },
];

async function listScenarioNames(): Promise<string[]> {
  const namesByGroup = await Promise.all(
    SCENARIO_GROUPS.map(async group =>
      Object.keys((await loadScenarioGroup(group)).scenarios).map(key => `${group}/${key}`),
    ),
  );
  return ['demo', ...namesByGroup.flat()];
}

/** The page of a wide window: the app in a phone-sized frame, beside the simulator's controls. */
export function Workbench() {
  const frame = useRef<HTMLIFrameElement>(null);
  const [scenarioNames, setScenarioNames] = useState<string[]>([]);
  useEffect(() => {
    listScenarioNames().then(setScenarioNames);
  }, []);

  function control(change: (preview: Preview) => void): void {
    const preview = frame.current?.contentWindow?.preview;
    if (preview) {
      change(preview);
      preview.runtime.location.refreshAccess();
    }
  }

  return (
    <div className="workbench">
      <iframe ref={frame} title="Trigpoint" src={location.href} />
      <div className="controls">
        <h1>Simulated phone</h1>
        <label>
          Scenario
          <select
            value={new URLSearchParams(location.search).get('scenario') ?? ''}
            onChange={({ target }) =>
              (location.search = target.value && `scenario=${target.value}`)
            }
          >
            <option value="">This browser’s install</option>
            {scenarioNames.map(name => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </label>
        {SWITCHES.map(({ label, apply }) => (
          <label key={label}>
            {label}
            <input
              type="checkbox"
              defaultChecked
              onChange={({ target }) => control(preview => apply(preview, target.checked))}
            />
          </label>
        ))}
        {SLIDERS.map(({ label, min, max, initial, apply }) => (
          <label key={label}>
            {label}
            <input
              type="range"
              min={min}
              max={max}
              step={0.1}
              defaultValue={initial}
              onChange={({ target }) => control(preview => apply(preview, target.valueAsNumber))}
            />
          </label>
        ))}
      </div>
    </div>
  );
}
