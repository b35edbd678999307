import { create } from 'zustand';
import type { PreparedPurge, PurgeSummary } from '../services/purging/purgeOutline';
import type { Operation } from '../types/records';

interface LastPurge {
    plan: PreparedPurge;
    outcome: Operation;
    summary: PurgeSummary;
}

export const useLastPurge = create<{ purge: LastPurge | null }>(() => ({ purge: null }));
