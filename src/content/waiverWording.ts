import type { WaiverPlan } from '../dedupe/judging/waivers';
import type { Risk } from '../types/reasons';
import { baseName, copies, formatCount, pluralize } from '../utils/wording';

/** What "Remove anyway" puts at stake. Each reads right for one copy and for many. */
const AT_STAKE: Record<Risk, string> = {
    otherPlace: 'The device or computer that holds such a copy would be left without the song.',
    keeperOnlyInApp: "Your folder would lose the song. Only the app's own copy would remain.",
    keeperDamaged: 'Only the damaged keeper would remain, and it may hold less of the song.',
    keeperNotOwned: "You would lose the song when the keeper's licence, subscription or stream ends.",
    inMusicPlaylist: 'Deleting such a copy in Music takes the song out of the playlists that lack the keeper.',
    rated: 'Deleting such a copy loses its stars or love.',
    otherVolume: 'If both paths lead to one file, deleting it in Music loses the song.',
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

const followersLine = (count: number): string =>
    count > 0 ? `\n\nThis includes ${pluralize(count, 'other copy', 'other copies')} that would go along.` : '';

export const waiverQuestion = (risk: Risk, { count, followers }: WaiverPlan) => ({
    title: `Remove ${copies(count + followers)} anyway?`,
    message: `${AT_STAKE[risk]}${followersLine(followers)}\n\nNothing goes until you purge.`,
    action: 'Remove',
});

/** A share keeps its server's name, since two servers often have a share of one name. */
const driveName = (volume: string): string =>
    volume ? `"${volume.startsWith('//') ? volume : baseName(volume)}"` : "the computer's own disk";

export const drivesQuestion = ({ count, followers }: WaiverPlan, volumes: readonly string[]) => {
    const names = volumes.map(driveName);
    return {
        title: 'Is one of these drives a separate copy?',
        message: `The same files are listed on ${names.slice(0, -1).join(', ')} and ${names.at(-1)}. ${AT_STAKE.otherVolume}${followersLine(followers)}`,
        action: `Yes, remove ${formatCount(count + followers)}`,
    };
};
