import { format } from 'date-fns/format';
import type { Track } from '../types/track';

const PLAYLIST_TITLES = { toDelete: 'To delete', keepers: 'Keepers' };

export type MusicPlaylistKind = keyof typeof PLAYLIST_TITLES;

/** Music names an imported playlist after its file. The date tells it from the owner's own when it comes back. */
export const ourPlaylistName = (kind: MusicPlaylistKind, at: Date): string =>
    `${PLAYLIST_TITLES[kind]} ${format(at, 'yyyy-MM-dd HHmm')}`;

/** On its way a file may gain a number, keep its extension, or have its spaces replaced. */
const OUR_NAME = new RegExp(`^(?:${Object.values(PLAYLIST_TITLES).join('|')}) \\d{4}-\\d\\d-\\d\\d \\d{4}\\b`);

export const isOurPlaylistName = (name: string): boolean => OUR_NAME.test(name.replace(/_|%20/g, ' '));

export const M3U_HEADER = '#EXTM3U\n';

const LINE_BREAK = /[\p{Cc}\u2028\u2029]/gu;
/** An export gives `C:\Music` as `/C:/Music`, and `\\server\share` as `//server/share`. */
const WINDOWS_PATH = /^\/(?=[a-z]:\/)|^(?=\/\/)/i;

/** A computer entry's path as that computer spells it. */
export const computerPathOf = ({ exactPath, filePath }: Track): string => {
    const path = exactPath ?? filePath ?? '';
    return WINDOWS_PATH.test(path) ? path.replace(WINDOWS_PATH, '').replaceAll('/', '\\') : path;
};

/** A line can't hold a line break, start with `#` or keep spaces at its ends, so such a path is given as a URL. */
const locationLine = (track: Track): string => {
    const path = computerPathOf(track);
    if (path.search(LINE_BREAK) < 0 && !/^[#\s]|\s$/.test(path)) return path;
    const encoded = (track.exactPath ?? track.filePath ?? '').replace(/[^/:\p{Cs}]+/gu, encodeURIComponent);
    return `file:${encoded.startsWith('//') ? '' : '//'}${encoded}`;
};

/** A computer entry's two lines in an extended M3U playlist. */
export const m3uEntry = (track: Track): string => {
    const label = [track.title, track.artist].filter(Boolean).join(' - ').replace(LINE_BREAK, ' ');
    return `#EXTINF:${Math.max(1, Math.floor(track.durationMs / 1000))},${label}\n${locationLine(track)}\n`;
};
