import * as v from 'valibot';
import { CASE_SCOPES, type Narrowing, type StoredView } from '../../types/groupView';
import { TOPICS, HOLD_REASONS, DOUBTS, RISKS, type Risk } from '../../types/reasons';
import { OPERATION_KINDS, type Collection, type OperationName, type Records } from '../../types/records';
import { CRITERIA, MAX_TOLERANCE_SEC, RULE_FIELDS } from '../../types/search';
import { decodeTrack, encodeTrack, isInstant } from './trackRow';

/** How a record is written as the JSON in its row. `decode` takes the rows of every format, and throws on damage. */
interface RowCodec<T> {
    idPath: string;
    encode(record: T): unknown;
    decode(data: unknown): T;
}

const [id, text, number] = [v.string(), v.string(), v.number()];
const ids = v.array(id);
const instant = v.pipe(v.string(), v.check(isInstant));
const track = v.pipe(v.unknown(), v.transform(decodeTrack));
const waivedDoubt = v.nullish(v.picklist(DOUBTS), null);
/** Its keys come from an export, and `v.record` would drop some, such as "constructor". */
const names = v.custom<Record<string, string>>((data) =>
    Object.values(data as object).every((name) => typeof name === 'string'),
);

const SEARCH = {
    id,
    criteria: v.pipe(v.array(v.picklist(CRITERIA)), v.nonEmpty()),
    caseSensitive: v.boolean(),
    toleranceSec: v.pipe(number, v.minValue(0), v.maxValue(MAX_TOLERANCE_SEC)),
    skipIntentional: v.boolean(),
    ranAt: instant,
    groupCount: number,
    picks: ids,
    preferredIds: v.optional(ids, []),
    rules: v.array(
        v.object({ position: number, field: v.picklist(RULE_FIELDS), direction: v.picklist(['max', 'min']) }),
    ),
    unskippedSetIds: ids,
};

/** In format 2, "Remove anyway" waived every risk that the app then knew. */
const RISKS_OF_FORMAT_2: Risk[] = [
    'otherPlace',
    'keeperOnlyInApp',
    'keeperDamaged',
    'keeperNotOwned',
    'inMusicPlaylist',
    'otherTrack',
    'otherAdvisory',
    'video',
    'textCut',
    'unnamed',
];
const waiversOf = (overrides: Record<string, string>) =>
    Object.fromEntries(
        Object.entries(overrides).map(([trackId, keeperId]) => [trackId, { keeperId, risks: RISKS_OF_FORMAT_2 }]),
    );

/** Up to format 3, `unskippedSetIds` was stored as `waivedSetIds`. */
const withSetsRenamed = <T>(schema: v.GenericSchema<unknown, T>) =>
    v.pipe(
        v.looseObject({}),
        v.transform(({ waivedSetIds, ...record }): unknown => ({ unskippedSetIds: waivedSetIds, ...record })),
        schema,
    );

const narrowing: v.GenericSchema<unknown, Narrowing> = v.object({
    scope: v.union([
        v.picklist(CASE_SCOPES),
        v.object({
            topic: v.picklist(TOPICS),
            trackIds: v.pipe(
                ids,
                v.transform((list) => new Set(list)),
            ),
            caseSensitive: v.boolean(),
            within: v.lazy(() => narrowing),
        }),
    ]),
    text,
    trashingUnder: v.nullable(v.boolean()),
});

const encodeNarrowing = ({ scope, ...rest }: Narrowing): object => ({
    ...rest,
    scope:
        typeof scope === 'string'
            ? scope
            : { ...scope, trackIds: [...scope.trackIds], within: encodeNarrowing(scope.within) },
});

const asObject = <T>(
    schema: v.GenericSchema<unknown, NoInfer<T>>,
    encode = (record: T): unknown => record,
): RowCodec<T> => ({
    idPath: '$.id',
    encode,
    decode: (data) => v.parse(schema, data),
});

export const ROW_CODECS: { [C in Collection]: RowCodec<Records[C]> } = {
    tracks: { idPath: '$[0]', encode: encodeTrack, decode: decodeTrack },
    musicDeletions: {
        idPath: '$[0][0]',
        encode: (deletion) => [encodeTrack(deletion.track), deletion.keeperId, deletion.waivedDoubt],
        decode: v.parser(
            v.pipe(
                v.tuple([track, id, waivedDoubt]),
                v.transform(([removed, keeperId, doubt]) => ({
                    id: removed.id,
                    track: removed,
                    keeperId,
                    waivedDoubt: doubt,
                })),
            ),
        ),
    },
    searches: asObject(
        withSetsRenamed(
            v.union([
                v.object({
                    ...SEARCH,
                    keptIds: ids,
                    waivers: v.record(id, v.object({ keeperId: id, risks: v.array(v.picklist(RISKS)) })),
                }),
                // Format 2, and then format 1.
                v.pipe(
                    v.object({ ...SEARCH, keptIds: ids, overrides: v.record(id, id) }),
                    v.transform(({ overrides, ...search }) => ({ ...search, waivers: waiversOf(overrides) })),
                ),
                v.pipe(
                    v.strictObject(SEARCH),
                    v.transform((search) => ({ ...search, keptIds: [], waivers: {} })),
                ),
            ]),
        ),
    ),
    views: asObject<StoredView>(
        v.intersect([v.object({ id: v.literal('current'), searchId: id }), narrowing]),
        encodeNarrowing,
    ),
    operations: asObject(
        v.object({
            id: v.picklist(Object.keys(OPERATION_KINDS) as OperationName[]),
            kind: v.picklist(Object.values(OPERATION_KINDS)),
            state: v.picklist(['idle', 'running', 'cancelling', 'done', 'failed', 'cancelled']),
            done: number,
            total: number,
            error: v.nullable(text),
        }),
    ),
    trash: asObject(
        v.pipe(
            v.strictObject({
                id,
                track,
                state: v.picklist(['moving', 'trashed', 'restoring']),
                trashedAt: instant,
                purgeId: v.optional(id),
                keeperId: v.nullable(id),
                waivedDoubt,
                witnessIds: ids,
                restoreTo: v.nullable(v.object({ rootId: v.nullable(id), filePath: v.nullable(text) })),
                heldFor: v.nullish(v.picklist(HOLD_REASONS), null),
                heldBesideId: v.nullish(id, null),
            }),
            // Format 1 did not record purges, so the entries of one day count as one.
            v.transform((entry) => ({ ...entry, purgeId: entry.purgeId ?? entry.trashedAt.slice(0, 10) })),
        ),
        (entry) => ({ ...entry, track: encodeTrack(entry.track) }),
    ),
    playlists: asObject(
        withSetsRenamed(
            v.object({
                id,
                name: text,
                trackIds: ids,
                kind: v.picklist(['user', 'cloudPurge']),
                createdAt: instant,
                keeperIds: v.record(id, id),
                waivedDoubts: v.optional(v.record(id, v.picklist(DOUBTS)), {}),
                unskippedSetIds: ids,
            }),
        ),
    ),
    intentionalSets: asObject(v.object({ id, trackIds: ids, note: v.nullable(text) })),
    folders: asObject(v.object({ id, name: text, uri: text })),
    removals: asObject(
        v.object({ id, replacements: v.array(v.tuple([id, v.nullable(id)])), files: v.optional(v.array(track), []) }),
        (removal) => ({ ...removal, files: removal.files.map(encodeTrack) }),
    ),
    musicLibraries: asObject(
        v.strictObject({
            id,
            exportedAt: number,
            unfinished: v.optional(v.boolean(), false),
            playlistNames: v.optional(names, {}),
            deletedCloudIds: v.optional(ids, []),
        }),
    ),
    importFailures: asObject(v.object({ id, name: text, cause: text })),
    unfinishedWork: asObject(v.object({ id: v.picklist(['recoverKeptCopies', 'purgeToTrash']) })),
};
