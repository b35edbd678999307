import { create } from 'zustand';
import { ALL_GROUPS } from '../dedupe/groupView';
import type { GroupView } from '../types/search';

/** What Duplicates shows, which is also what Purge and Export cover. */
export const useGroupView = create<GroupView>(() => ALL_GROUPS);

export const changeGroupView = (fields: Partial<GroupView>): void => useGroupView.setState(fields);
