import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { toIsoDate } from '../domain/dates/isoDates';
import type { AppServices } from '../services/AppServices';
import { recordsSlice } from './recordsSlice';
import { viewSlice } from './viewSlice';

const rootReducer = combineSlices(viewSlice, recordsSlice);

export function createStore(services: AppServices) {
  const today = toIsoDate(services.clock.getNow());
  return configureStore({
    reducer: rootReducer,
    preloadedState: { view: { ...viewSlice.getInitialState(), today } },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk every loaded record on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ReturnType<typeof createStore>['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  AppServices,
  UnknownAction
>;
