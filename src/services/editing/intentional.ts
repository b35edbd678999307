import type { IntentionalSet } from '../../types/records';
import type { DupeGroup } from '../../types/search';
import { idOf, newId } from '../../utils/ids';
import type { LibraryContext } from '../catalog/libraryContext';

/** A set that the new one covers is replaced by it, so marking twice lists nothing twice. */
export const putIntentionalSet = ({ catalog }: LibraryContext, set: IntentionalSet): Promise<void> =>
    catalog.commit(() => {
        const trackIds = set.trackIds.filter((id) => catalog.get('tracks', id));
        if (trackIds.length < 2) return {};
        const members = new Set(trackIds);
        const covered = catalog.all('intentionalSets').filter((other) => other.trackIds.every((id) => members.has(id)));
        return {
            delete: { intentionalSets: covered.map(idOf) },
            put: { intentionalSets: [{ ...set, trackIds }] },
        };
    });

export const markIntentional = (context: LibraryContext, { members }: Pick<DupeGroup, 'members'>): Promise<void> =>
    putIntentionalSet(context, { id: newId(), trackIds: members.map(idOf), note: null });

export const unmarkIntentional = ({ catalog }: LibraryContext, setId: string): Promise<void> =>
    catalog.commit(() => ({ delete: { intentionalSets: [setId] } }));
