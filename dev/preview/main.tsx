/// <reference lib="dom" />
/// <reference lib="dom.iterable" />
/// <reference types="vite/client" />
import './preview.css';

import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';

import { App } from '../../src/app/App';
import { loadScenarioGroup } from './loadScenario';
import { PhoneFrame } from './PhoneFrame';
import { type Preview, startPreview } from './startPreview';
import { Workbench } from './Workbench';

declare global {
  interface Window {
    /** For the workbench's controls and Playwright. */
    preview?: Preview;
    loadScenarioGroup: typeof loadScenarioGroup;
  }
}

const MAX_PHONE_WIDTH = 600;

// The bottom sheet calls this method, which react-native-web has under its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});
// A browser scrolls clipped views to reveal a focused input inside an opening sheet. A phone does not.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof Element && getComputedStyle(target).overflowY === 'hidden') {
      target.scrollTop = 0;
    }
  },
  { capture: true },
);
window.loadScenarioGroup = loadScenarioGroup;

const root = createRoot(document.getElementById('root') as HTMLElement);

if (window.innerWidth > MAX_PHONE_WIDTH) {
  root.render(<Workbench />);
} else {
  const preview = await startPreview(new URLSearchParams(location.search));
  const { routes } = preview.scenario;
  await Promise.all([...document.fonts].map(font => font.load()));
  window.preview = preview;
  root.render(
    <PhoneFrame>
      <App
        runtime={preview.runtime}
        initialNavigationState={routes && { routes: [{ name: 'Home' }, ...routes] }}
      />
    </PhoneFrame>,
  );
}
