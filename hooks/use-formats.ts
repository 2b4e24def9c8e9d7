import { lruMemoize } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

import { selectSettings } from '@/store/selectors/saved';
import { createFormats, type Formats } from '@/utils/formats';

import { useAppSelector } from './use-store';

/** Number formats are slow to build, so every screen shares one set. */
const sharedFormats = lruMemoize(createFormats);

/** Dates, durations and distances in the app's language and unit. */
export function useFormats(): Formats {
  const { i18n } = useTranslation();
  return useAppSelector((state) =>
    sharedFormats(i18n, selectSettings(state).language, selectSettings(state).unit),
  );
}
