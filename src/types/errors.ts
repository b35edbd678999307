/** A failure that the app has words for. Any other error is shown under a general title. */
export class AppError extends Error {
    constructor(
        readonly title: string,
        /** The cause, and what the user can do about it. */
        message: string,
    ) {
        super(message);
    }
}

export class StorageFull extends AppError {
    constructor() {
        super('Storage is full', 'What was already done is kept. Free some space and try again.');
    }
}

export class LibraryDamaged extends AppError {
    constructor() {
        super(
            "The library's database is damaged",
            'You can start afresh. No music file is touched, and the files in the trash and the copies that the app keeps come back.',
        );
    }
}

/** A file or an export entry that an import could not take. */
export interface ImportFailure {
    /** The same whenever that file or entry is imported again. */
    id: string;
    name: string;
    /** A sentence for the user. */
    cause: string;
}
