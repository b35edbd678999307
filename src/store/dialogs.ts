import { create } from 'zustand';
import type { IconName } from '../types/icons';

export interface Question {
    icon: IconName;
    title: string;
    message: string;
    /** The label of the destructive button. Without one the card only informs. */
    action?: string;
}

export interface Choice {
    label: string;
    detail?: string;
    icon?: IconName;
    current?: boolean;
}

export interface NameRequest {
    title: string;
    initial: string;
    problemWith(name: string): string | null;
}

/** `answer` closes the dialog. Null means that it was dismissed. */
export type Dialog =
    | { kind: 'question'; question: Question; answer(yes: true | null): void }
    | { kind: 'choice'; title: string; choices: Choice[]; answer(position: number | null): void }
    | { kind: 'name'; request: NameRequest; answer(name: string | null): void };

export const useDialog = create<{ dialog: Dialog | null }>(() => ({ dialog: null }));

const open = <T>(describe: (answer: (value: T | null) => void) => Dialog): Promise<T | null> =>
    new Promise((resolve) => {
        useDialog.getState().dialog?.answer(null);
        const dialog = describe((value) => {
            if (useDialog.getState().dialog === dialog) useDialog.setState({ dialog: null });
            resolve(value);
        });
        useDialog.setState({ dialog });
    });

export const ask = async (question: Question): Promise<boolean> =>
    (await open<true>((answer) => ({ kind: 'question', question, answer }))) === true;

export const choose = async <T extends Choice>(title: string, choices: T[]): Promise<T | null> => {
    const position = await open<number>((answer) => ({ kind: 'choice', title, choices, answer }));
    return position === null ? null : choices[position];
};

export const askName = (request: NameRequest): Promise<string | null> =>
    open<string>((answer) => ({ kind: 'name', request, answer }));

/** A message of two lines gives the card its title and its text. */
export const showFailure = (message: string): void => {
    const [first, ...rest] = message.split('\n');
    const title = rest.length > 0 ? first : "That didn't work";
    void ask({ icon: 'alert-circle-outline', title, message: rest.join('\n') || first });
};
