import { directionNote, SORT_LABELS } from '../../content/trackWording';
import type { SortField, TrackOrder } from '../../types/track';
import { choose } from '../dialogs';

/** Opens the sort menu. Choosing the current field again reverses it. */
export const chooseOrder = async (
    title: string,
    order: TrackOrder,
    onChosen: (order: TrackOrder) => void,
): Promise<void> => {
    const choices = (Object.keys(SORT_LABELS) as SortField[]).map((field) => ({
        field,
        label: SORT_LABELS[field],
        current: field === order.field,
        detail: field === order.field ? directionNote(order.descending) : undefined,
    }));
    const chosen = await choose(title, choices);
    if (chosen) onChosen({ field: chosen.field, descending: chosen.current && !order.descending });
};
