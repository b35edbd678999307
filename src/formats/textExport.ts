import type { Track } from '../types/track';
import { STEP_SIZE, type Steps } from '../utils/steps';
import { clockTime } from '../utils/wording';

export interface ExportedGroup {
    members: readonly Track[];
    keeper: Track | null;
}

/** A spreadsheet runs a cell that starts like a formula, also when it first has to strip quotes from it. */
const cell = (tag: string): string =>
    tag.replace(/\r\n|[\t-\r\u0085\u2028\u2029]/g, ' ').replace(/^(?="*[=+\-@])/, "'");

const trackLine = ({ title, artist, album, durationMs, status }: Track): string =>
    `${cell(title)}\t${cell(artist)}\t${cell(album)}\t${clockTime(durationMs)}\t${status}\n`;

export function* groupsText<T>(groups: readonly T[], describe: (group: T) => ExportedGroup): Steps<string> {
    const lines: string[] = [];
    for (let index = 0; index < groups.length; index++) {
        const { members, keeper } = describe(groups[index]);
        for (const track of members) {
            lines.push(`Group ${index + 1}\t${track === keeper ? 'KEEP' : 'DUP'}\t${trackLine(track)}`);
            if (lines.length % STEP_SIZE === 0) yield index / groups.length;
        }
    }
    return lines.join('');
}

export function* tracksText(tracks: readonly Track[]): Steps<string> {
    const lines: string[] = [];
    for (const track of tracks) if (lines.push(trackLine(track)) % STEP_SIZE === 0) yield lines.length / tracks.length;
    return lines.join('');
}
