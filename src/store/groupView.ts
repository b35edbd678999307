import { create } from 'zustand';
import { ALL_GROUPS } from '../dedupe/views/groupView';
import type { GroupView, Narrowing } from '../types/groupView';
import type { TrackOrder } from '../types/track';
import { openedEngine } from './session';

/** What Duplicates shows, which is also what Purge and Export cover. */
export const useGroupView = create<GroupView>(() => ALL_GROUPS);

/** Stores it too, so that a purge which is cut short is finished on the same groups. */
export const narrowGroups = (fields: Partial<Narrowing>): void => {
    useGroupView.setState({ trashingUnder: null, ...fields });
    void openedEngine().searching.storeView(useGroupView.getState());
};

export const showAllGroups = (): void => narrowGroups({ scope: 'all', text: '' });

export const sortWithinGroups = (order: TrackOrder): void => useGroupView.setState({ order });
