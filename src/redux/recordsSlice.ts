import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { Configuration } from './queries/readConfiguration';
import type { VisibleRecords } from './queries/readVisibleRecords';

export type LoadError = 'unreadable' | 'newerDatabase';

interface RecordsState {
  /** Null until the first load succeeds. */
  configuration: Configuration | null;
  /** Stays true until a load that read the configuration succeeds. */
  isConfigurationStale: boolean;
  /** Null before the first load and after a failed one, so that no stale figure is shown. */
  visibleRecords: VisibleRecords | null;
  loadError: LoadError | null;
  /** Identifies the latest load, the only one that may update this state. */
  loadCount: number;
}

type LoadedRecords = Pick<RecordsState, 'configuration' | 'visibleRecords'>;

const initialState: RecordsState = {
  configuration: null,
  isConfigurationStale: true,
  visibleRecords: null,
  loadError: null,
  loadCount: 0,
};

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    configurationInvalidated(state) {
      state.isConfigurationStale = true;
    },
    loadStarted(state) {
      state.loadCount += 1;
    },
    loadSucceeded(state, action: PayloadAction<LoadedRecords>) {
      const nextState = {
        ...action.payload,
        isConfigurationStale: false,
        loadError: null,
        loadCount: state.loadCount,
      };
      // Unchanged records keep their identity, so their selectors and components do not run again.
      return copyWithStructuralSharing(original(state), nextState);
    },
    loadFailed(state, action: PayloadAction<LoadError>) {
      state.visibleRecords = null;
      state.loadError = action.payload;
    },
  },
});

export const { configurationInvalidated, loadStarted, loadSucceeded, loadFailed } =
  recordsSlice.actions;
