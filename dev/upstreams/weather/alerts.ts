import type { FakeResponse, FakeUpstream } from '../types';
import { HOUR_S } from './model';

const HOUR_MILLIS = HOUR_S * 1000;

/** The alert is issued again every hour, so that it never runs out. */
function formatHour(hourOffset: number): string {
  const time = new Date((Math.floor(Date.now() / HOUR_MILLIS) + hourOffset) * HOUR_MILLIS);
  return time.toISOString().replace('.000Z', '-00:00');
}

function buildIndex(): FakeResponse {
  const body = `<?xml version="1.0" encoding="UTF-8"?>
<feed xmlns="http://www.w3.org/2005/Atom">
  <title>Example Weather Service</title>
  <entry>
    <title>Strong wind warning</title>
    <updated>${formatHour(0)}</updated>
    <link type="application/cap+xml" href="wind.xml"/>
  </entry>
</feed>`;
  return { contentType: 'application/atom+xml', body };
}

function buildWindAlert(): FakeResponse {
  const body = `<?xml version="1.0" encoding="UTF-8"?>
<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">
  <identifier>wind</identifier>
  <sender>weather.example.org</sender>
  <sent>${formatHour(0)}</sent>
  <status>Actual</status>
  <msgType>Alert</msgType>
  <scope>Public</scope>
  <info>
    <language>en-GB</language>
    <category>Met</category>
    <event>Strong wind warning</event>
    <urgency>Expected</urgency>
    <severity>Severe</severity>
    <certainty>Likely</certainty>
    <onset>${formatHour(3)}</onset>
    <expires>${formatHour(8)}</expires>
    <senderName>Example Weather Service</senderName>
    <headline>Gusts up to 90 km/h</headline>
    <description>South-westerly wind strengthens. Gusts reach 90 km/h on the coast and may bring down trees.</description>
    <instruction>Secure loose objects outdoors. Keep away from trees and exposed shores.</instruction>
    <area>
      <areaDesc>Uusimaa and the Gulf of Finland</areaDesc>
      <polygon>59.7,23.0 60.6,23.4 60.7,26.4 60.0,26.6 59.7,23.0</polygon>
    </area>
  </info>
</alert>`;
  return { contentType: 'application/cap+xml', body };
}

export const alertsUpstream: FakeUpstream = {
  name: 'alerts',
  routes: { '/index.atom': buildIndex, '/wind.xml': buildWindAlert },
  getEnvironment: baseUrl => ({
    ALERT_FEED_URLS: `FI=${baseUrl}/index.atom`,
    ALERT_POLL_SECONDS: '30',
    ALERT_CACHE_SECONDS: '2',
  }),
  setupCommands: [['poll_alert_feeds']],
};
