import { TRACK_DEFAULTS } from '../../src/types/track';

export const makeTrack = (fields, index = 0) => ({
    ...TRACK_DEFAULTS,
    id: `t${index}`,
    title: 'Tide',
    artist: 'Band',
    album: 'First',
    durationMs: 200_000,
    dateAdded: '2020-01-01T00:00:00.000Z',
    importOrder: index + 1,
    source: 'export',
    status: 'dead',
    ...fields,
});

export const makeTracks = (list) => list.map(makeTrack);

export const idsOf = (tracks) => tracks.map((track) => track.id);

export { runAtOnce as finish } from '../../src/utils/steps';
