import { createJudge } from '../../src/dedupe/judging/verdicts';
import { CRITERIA } from '../../src/types/search';
import { makeTracks } from './tracks';

const MOST_PLAYED = [{ position: 1, field: 'playCount', direction: 'max' }];

/** Judges one group, whose ids are t0, t1 and so on. The first wins a tie. The root `card` can't be read. */
export const verdictOn = (list, choices, queued = []) => {
    const members = makeTracks(list);
    const search = { picks: [], rules: MOST_PLAYED, criteria: CRITERIA, keptIds: [], waivers: {}, ...choices };
    const library = {
        tracks: members,
        playlists: [{ kind: 'cloudPurge', trackIds: queued }],
        intentionalSets: [{ id: 'set', trackIds: ['other'] }],
        unreachableRootIds: new Set(['card']),
    };
    return { members, search, library, verdict: createJudge(search, library)({ members }) };
};

/** The choice of "Remove anyway" for t1, beside t0. */
export const waiving = (...risks) => ({ waivers: { t1: { keeperId: 't0', risks } } });
