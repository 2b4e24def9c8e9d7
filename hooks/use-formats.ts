import { lruMemoize } from '@reduxjs/toolkit';
import { use } from 'react';
import { I18nContext } from 'react-i18next';

import { selectSettings } from '@/store/selectors/saved';
import { createFormats, type Formats } from '@/utils/formats';

import { useAppSelector } from './use-store';

/** Number formats are slow to build, so every screen shares one set. */
const sharedFormats = lruMemoize(createFormats);

/** Dates, durations and distances in the app's language and unit. */
export function useFormats(): Formats {
  // Not from useTranslation, which gives each component an instance of its own.
  const { i18n } = use(I18nContext);
  return useAppSelector((state) =>
    sharedFormats(i18n, selectSettings(state).language, selectSettings(state).unit),
  );
}
