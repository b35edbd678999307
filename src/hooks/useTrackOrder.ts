import { useState } from 'react';
import { SORT_LABELS } from '../content/trackWording';
import { IMPORT_ORDER } from '../dedupe/trackOrder';
import { choose } from '../store/dialogs';
import type { SortField, TrackOrder } from '../types/track';

/** A list's order, and the function that opens its sort menu. Choosing the current field again reverses it. */
export const useTrackOrder = (menuTitle: string): [TrackOrder, () => Promise<void>] => {
    const [order, setOrder] = useState(IMPORT_ORDER);
    const openMenu = async (): Promise<void> => {
        const choices = (Object.keys(SORT_LABELS) as SortField[]).map((field) => ({
            field,
            label: SORT_LABELS[field],
            current: field === order.field,
            detail:
                field === order.field ? `${order.descending ? 'Descending' : 'Ascending'}. Tap to reverse.` : undefined,
        }));
        const chosen = await choose(menuTitle, choices);
        if (chosen) setOrder({ field: chosen.field, descending: chosen.current && !order.descending });
    };
    return [order, openMenu];
};
