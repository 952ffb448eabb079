import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { IsoDate, IsoMonth } from '../models/fieldSchemas';

/** Determines which months are loaded. */
export interface ViewState {
  today: IsoDate;
  /** The pay month of Calendar and Salary. Null follows the current pay month. */
  selectedMonth: IsoMonth | null;
  /** The calendar month of the Expenses screen. Null while that screen is closed. */
  expenseMonth: IsoMonth | null;
}

// `createStore` preloads `today` from the clock.
const initialState: ViewState = { today: '', selectedMonth: null, expenseMonth: null };

export const viewSlice = createSlice({
  name: 'view',
  initialState,
  reducers: {
    viewChanged: (state, action: PayloadAction<Partial<ViewState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { viewChanged } = viewSlice.actions;
