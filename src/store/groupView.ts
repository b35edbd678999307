import { create } from 'zustand';
import { ALL_GROUPS, type GroupView } from '../dedupe/views/groupView';

/** What Duplicates shows, which is also what Purge and Export cover. */
export const useGroupView = create<GroupView>(() => ALL_GROUPS);

export const changeGroupView = (fields: Partial<GroupView>): void => useGroupView.setState(fields);

export const showAllGroups = (): void => changeGroupView({ scope: 'all', text: '' });
