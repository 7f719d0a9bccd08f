import { listFollowChoices } from './listFollowChoices';

/** The first name is the most recently added. */
function createTracks(...names) {
  return names.map((name, index) => ({
    name,
    createdAtMillis: -index,
    segmentCount: 1,
    routeCount: 0,
  }));
}

function listLabels(tracks, followedTrack = undefined) {
  return listFollowChoices(tracks, followedTrack).map(({ label }) => label);
}

it('numbers tracks that share a name', () => {
  expect(listLabels(createTracks('Walk', 'Walk (2)', 'Walk'))).toEqual([
    'Walk',
    'Walk (2)',
    'Walk (3)',
  ]);
});

it('lists the followed track first, however many were added after it', () => {
  const tracks = createTracks('Sat', 'Fri', 'Thu', 'Wed', 'Tue', 'Mon', 'Route');

  expect(listLabels(tracks, tracks[6])).toEqual(['Route', 'Sat', 'Fri', 'Thu', 'Wed']);
});
