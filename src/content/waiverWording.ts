import type { Risk } from '../types/search';
import { pluralize } from '../utils/wording';

/** What "Remove anyway" puts at stake. Each reads right for one copy and for many. */
const AT_STAKE: Record<Risk, string> = {
    otherPlace: 'The device or computer that holds such a copy would be left without the song.',
    keeperOnlyInApp: "Your folder would lose the song. Only the app's own copy would remain.",
    keeperDamaged: 'Only the damaged keeper would remain, and it may hold less of the song.',
    keeperNotOwned: "You would lose the song when the keeper's licence, subscription or stream ends.",
    inMusicPlaylist: 'Deleting such a copy in Music takes the song out of the playlists that lack the keeper.',
    rated: 'Deleting such a copy loses its stars or love.',
    otherVolume: 'If the two entries are one file, deleting it in Music leaves the other without the song.',
    awaitsImport: 'Until the export is imported again, a playlist, a rating or another recording could be lost unseen.',
    otherTrack: 'You could lose another track of the album that has the same title.',
    otherAdvisory: 'You could lose the explicit or the clean version.',
    otherVersion: 'You could lose another version of the song.',
    otherIsrc: 'You could lose another recording of the song.',
    surround: 'You would be left with the surround or the stereo mix, not both.',
    video: 'You would be left with the song or its video, not both.',
    textCut: 'You could lose another song whose title or album only starts the same.',
    speech: 'You could lose another take or episode that has the same name.',
    unnamed: 'You could lose another recording that has the same stand-in title.',
};

/** `followers` is the number of copies that go for the ones in question. */
export const waiverWarning = (risk: Risk, followers: number): string =>
    [
        AT_STAKE[risk],
        followers > 0 &&
            `This includes ${pluralize(followers, 'other copy that goes', 'other copies that go')} only because what you now remove was to stay.`,
        'Nothing goes until you purge. Any other reason to stay still holds.',
    ]
        .filter(Boolean)
        .join('\n\n');
