import fs from 'node:fs';
import path from 'node:path';

export const fixtureAudio = (name) => fs.readFileSync(path.join('tests/fixtures/audio', name));

/** A real two-second mp3 tagged "Tête-à-tête". */
export const SONG = fixtureAudio('cbr-id3v23.mp3');

/** Every file under a folder, by relative path in name order. */
export const filesUnder = (folder) =>
    fs.existsSync(folder)
        ? fs
              .readdirSync(folder, { recursive: true })
              .filter((name) => fs.statSync(path.join(folder, name), { throwIfNoEntry: false })?.isFile())
              .sort()
        : [];
