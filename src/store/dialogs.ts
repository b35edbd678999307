import { openOverlay, type Choice, type NameRequest, type OverlayContent, type Question } from './overlays';

/** Resolves with the answer, or with null if the dialog is dismissed. */
const open = <T>(describe: (answer: (value: T) => void) => OverlayContent): Promise<T | null> =>
    new Promise((resolve) => {
        const answer = (value: T | null): void => {
            close();
            resolve(value);
        };
        const close = openOverlay(describe(answer), () => answer(null));
    });

export const ask = async (question: Question): Promise<boolean> =>
    (await open<true>((answer) => ({ kind: 'question', question, answer }))) === true;

export const inform = (title: string, message: string): void =>
    void ask({ icon: 'information-circle-outline', title, message });

export const choose = async <T extends Choice>(title: string, choices: T[]): Promise<T | null> => {
    const position = await open<number>((answer) => ({ kind: 'choice', title, choices, answer }));
    return position === null ? null : choices[position];
};

export const askName = (request: NameRequest): Promise<string | null> =>
    open<string>((answer) => ({ kind: 'name', request, answer }));
