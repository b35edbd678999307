import fs from 'node:fs';
import path from 'node:path';

export const fixtureAudio = (name) => fs.readFileSync(path.join('tests/fixtures/audio', name));

/** Every audio fixture is a two-second tone with these tags. */
export const SONG_TAGS = { title: 'Tête-à-tête', artist: 'Оркестр', album: '四季', durationMs: 2000 };
export const SONG = fixtureAudio('cbr-id3v23.mp3');

/** Every file under a folder, by relative path in name order. */
export const filesUnder = (folder) =>
    fs.existsSync(folder)
        ? fs
              .readdirSync(folder, { recursive: true })
              .filter((name) => fs.statSync(path.join(folder, name), { throwIfNoEntry: false })?.isFile())
              .sort()
        : [];
