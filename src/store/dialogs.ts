import { openOverlay, type Choice, type NameRequest, type OverlayContent, type Question } from './overlays';
import { withdrawUndo } from './toast';

/** Resolves with the answer, or with null if the dialog is dismissed. */
const open = <T>(describe: (answer: (value: T) => void) => OverlayContent): Promise<T | null> =>
    new Promise((resolve) => {
        const answer = (value: T | null): void => {
            close();
            resolve(value);
        };
        const close = openOverlay(describe(answer), () => answer(null));
    });

export const ask = async (question: Question): Promise<boolean> => {
    const yes = (await open<true>((answer) => ({ kind: 'question', question, answer }))) === true;
    // What the user has agreed to may take away the place that an earlier Undo would put something back in.
    if (yes) withdrawUndo();
    return yes;
};

export const inform = (title: string, message: string): void =>
    void ask({ icon: 'information-circle-outline', title, message });

export const choose = async <T extends Choice>(title: string, choices: T[]): Promise<T | null> => {
    const position = await open<number>((answer) => ({ kind: 'choice', title, choices, answer }));
    return position === null ? null : choices[position];
};

export const askName = (request: NameRequest): Promise<string | null> =>
    open<string>((answer) => ({ kind: 'name', request, answer }));
