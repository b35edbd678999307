import type { DupeGroup, Matches } from '../../types/search';
import type { Track } from '../../types/track';
import { memoizeWeakly } from '../../utils/collections';
import { STEP_SIZE, type Steps } from '../../utils/steps';
import { accentlessKey } from '../matching/matchText';
import { shownTitle } from '../trackKinds';

const APOSTROPHES = /[‘’‛ʼʻ`´′＇]/g;
/** A phone's keyboard turns a typed quote into the marks of its language. */
const QUOTES = /["“”„«»]/g;

/** Quotes are dropped, since in the box they only mark a whole field. */
const searchKey = (text: string): string => accentlessKey(text.replace(APOSTROPHES, "'").replace(QUOTES, ''));

/** Each field lies between two line breaks, which no key holds. */
const textOf = memoizeWeakly(
    (track: Track): string =>
        `\n${searchKey(shownTitle(track))}\n${searchKey(track.artist)}\n${searchKey(track.album)}\n`,
);

/** Most copies are tagged just as their group's first member is, and can share its text. */
const textBeside = (track: Track, first: Track): string =>
    textOf(
        track.artist === first.artist && track.album === first.album && shownTitle(track) === first.title
            ? first
            : track,
    );

const textsOf = memoizeWeakly(({ members }: DupeGroup): string[] => [
    ...new Set(members.map((track) => textBeside(track, members[0]))),
]);

/** Does the text box's slow part ahead of the first keystroke. */
export function* prepareTextSearch({ ignoringCase, respectingCase }: Matches): Steps<void> {
    let count = 0;
    for (const group of new Set(ignoringCase.groups.concat(respectingCase.groups))) {
        for (const track of group.members) {
            textBeside(track, group.members[0]);
            if (++count % (STEP_SIZE / 8) === 0) yield;
        }
        textsOf(group);
    }
}

/** The words, and each text in quotes as a whole field. A quote that is still open counts for nothing. */
const termsOf = (typed: string): string[] =>
    typed.split(QUOTES).flatMap((part, index, parts) => {
        const key = searchKey(part);
        if (!key) return [];
        return index % 2 === 1 && index < parts.length - 1 ? `\n${key}\n` : key.split(' ');
    });

/** The groups in which one member holds all that was typed, whatever the case, accents or kind of apostrophe. */
export const groupsHolding = (groups: readonly DupeGroup[], typed: string): readonly DupeGroup[] => {
    const terms = termsOf(typed);
    const holdsTerms = (text: string): boolean => {
        for (let index = 0; index < terms.length; index++) if (!text.includes(terms[index])) return false;
        return true;
    };
    return terms.length > 0 ? groups.filter((group) => textsOf(group).some(holdsTerms)) : groups;
};
