import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { i18n } from 'i18next';

import type { Services } from '@/services/types';

import type { Vault } from './persistence/vault';
import type { rootReducer } from './slices';

export type RootState = ReturnType<typeof rootReducer>;

/** What thunks and listeners reach the outside through. */
export type Tools = Services & { vault: Vault; i18n: i18n };

export type Thunk<Result = void> = ThunkAction<Result, RootState, Tools, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Tools, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
