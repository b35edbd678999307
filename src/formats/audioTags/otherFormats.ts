import { UnreadableAudio, type Bytes } from './byteWindow';

/** Enough for four packets of an MPEG transport stream. */
export const SIGNATURE_BYTES = 4 * 188;

const SIGNATURES: Record<string, string[]> = {
    'WebM or Matroska': ['\x1a\x45\xdf\xa3'],
    'Windows Media': ['\x30\x26\xb2\x75\x8e\x66\xcf\x11'],
    AIFF: ['FORM????AIF'],
    AMR: ['#!AMR'],
    AU: ['.snd'],
    AVI: ['RIFF????AVI '],
    CAF: ['caff'],
    DSD: ['DSD ', 'FRM8'],
    'Flash video': ['FLV\x01'],
    MIDI: ['MThd'],
    "Monkey's Audio": ['MAC '],
    'an MPEG video stream': ['\0\0\x01\xba', 'G'.padEnd(188, '?').repeat(4)],
    Musepack: ['MPCK', 'MP+'],
    RealMedia: ['.RMF', '.ra\xfd'],
    'True Audio': ['TTA1'],
    WavPack: ['wvpk'],
};

export const unsupportedFormat = (name: string): UnreadableAudio =>
    new UnreadableAudio(
        `The file is ${name}, which is not a supported format.`,
        'Convert it to mp3, m4a, flac or wav, and import that.',
    );

/** Throws if the bytes start a format that is known but not read. A `?` in a signature stands for any byte. */
export const refuseOtherFormats = ({ data }: Bytes): void => {
    const matches = (signature: string) =>
        signature.charCodeAt(0) === data[0] &&
        signature.split('').every((letter, at) => letter === '?' || letter.charCodeAt(0) === data[at]);
    const name = Object.keys(SIGNATURES).find((key) => SIGNATURES[key].some(matches));
    if (name) throw unsupportedFormat(name);
};
