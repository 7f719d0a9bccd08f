import type { ReactNode } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const HAS_HOME_BAR = window.innerHeight > 700;
const INSETS = { top: HAS_HOME_BAR ? 54 : 24, bottom: HAS_HOME_BAR ? 34 : 0, left: 0, right: 0 };
const FRAME = { x: 0, y: 0, width: window.innerWidth, height: window.innerHeight };
const SIGNAL_WIFI_BATTERY_GLYPHS = '\u{F08BE}\u{F05A9}\u{F0079}';

/** Gives the app a phone's safe area, and draws the status bar and the home bar over it. */
export function PhoneFrame({ children }: { children: ReactNode }) {
  return (
    <SafeAreaFrameContext value={FRAME}>
      <SafeAreaInsetsContext value={INSETS}>
        {children}
        <div aria-hidden className="status-bar" style={{ height: INSETS.top }}>
          <span>{new Date().toTimeString().slice(0, 5)}</span>
          <span className="icons">{SIGNAL_WIFI_BATTERY_GLYPHS}</span>
        </div>
        {HAS_HOME_BAR && <div className="home-bar" />}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
