const MIME_TYPES: Record<string, string> = {
    mp3: 'audio/mpeg',
    m4a: 'audio/mp4',
    aac: 'audio/aac',
    flac: 'audio/flac',
    wav: 'audio/wav',
    ogg: 'audio/ogg',
};

const AUDIO_ENDING = new RegExp(`\\.(${Object.keys(MIME_TYPES).join('|')})$`, 'i');

/** Null for a name that is not that of a supported audio file. */
export const audioTypeOf = (name: string): string | null => {
    const ending = AUDIO_ENDING.exec(name);
    return ending && MIME_TYPES[ending[1].toLowerCase()];
};

/** Splits a path before its extension. */
export const splitEnding = (path: string): [stem: string, ending: string] => {
    const ending = /\.[^./]+$/.exec(path)?.[0] ?? '';
    return [path.slice(0, path.length - ending.length), ending];
};

/** A name that any disk takes, and that can't reach outside its folder or hide. 60 characters fit in 255 bytes. */
export const safeFileName = (name: string): string => {
    const [stem, ending] = splitEnding(name.normalize('NFC').replace(/[\p{Cc}\p{Cs}/\\:*?"<>|]/gu, '_'));
    return (Array.from(stem.replace(/^\./, '_')).slice(0, 60).join('') || '_') + ending;
};
