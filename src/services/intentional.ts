import type { IntentionalSet } from '../types/records';
import type { DupeGroup } from '../types/search';
import { newId } from '../utils/ids';
import type { Catalog } from './catalog';

export const markedIds = (sets: readonly IntentionalSet[], waivedSetIds: readonly string[] = []): Set<string> => {
    const waived = new Set(waivedSetIds);
    return new Set(sets.flatMap((set) => (waived.has(set.id) ? [] : set.trackIds)));
};

/** A set that the new one covers is replaced by it, so marking twice lists nothing twice. */
export const markIntentional = (catalog: Catalog, group: DupeGroup): Promise<void> =>
    catalog.commit(() => {
        const trackIds = group.members.map(({ id }) => id).filter((id) => catalog.get('tracks', id));
        if (trackIds.length < 2) return {};
        const members = new Set(trackIds);
        const covered = catalog.all('intentionalSets').filter((set) => set.trackIds.every((id) => members.has(id)));
        return {
            delete: { intentionalSets: covered.map(({ id }) => id) },
            put: { intentionalSets: [{ id: newId(), trackIds, note: null }] },
        };
    });

export const unmarkIntentional = (catalog: Catalog, setId: string): Promise<void> =>
    catalog.commit(() => ({ delete: { intentionalSets: [setId] } }));
