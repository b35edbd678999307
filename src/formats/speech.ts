// In English, French, German, Spanish, Italian, Portuguese and Japanese, in lower case.
const WORDS = [
    'podcast|ポッドキャスト',
    'voice[ -]?(memo|note|record)|m[ée]mos? voca|dictaphone|sprach(memo|notiz|aufnahme)|(nota|memo)s? de voz',
    'grava(ç(ão|ões)|dor) de voz|ボイスメモ',
    'audio[ -]?(book|libr|livr|theat)|áudio[ -]?livr|livres? audio|hör(b[uü]ch|spiel)|オーディオブック|朗読',
    'speech|spoken|^(paroles?|discours|sprache|discurso|discorso|fala)$|parlé|gesprochen|hablad[ao]|parlat[ao]|falad[ao]',
    'スピーチ|スポークン',
];
const SPEECH = new RegExp(WORDS.join('|'));

/** ID3's numbers for Speech, Audiobook, Audio Theatre and Podcast, bare or in brackets. */
const ID3_SPEECH = /(?:^|\(|; )(?:101|183|184|186)(?:$|[);])/;

/** No real genre or Kind is longer, and the cut keeps the search short on any input. */
const MAX_LENGTH = 200;

/** Neighbouring tracks mostly share a genre and a Kind, so the last answer is kept. */
const rememberingLast = (test: (words: string) => boolean): ((text: string) => boolean) => {
    let last = { text: '', answer: false };
    return (text) => {
        if (text !== last.text)
            last = { text, answer: test(text.slice(0, MAX_LENGTH).trim().normalize('NFC').toLowerCase()) };
        return last.answer;
    };
};

export const isSpeechGenre = rememberingLast((words) => SPEECH.test(words) || ID3_SPEECH.test(words));

export const isSpeechKind = rememberingLast((words) => SPEECH.test(words) || words.includes('audible'));
