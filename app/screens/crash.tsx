import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import EmptyState from '@/components/EmptyState';
import Screen from '@/components/Screen';
import { APP_NAME } from '@/constants/app';

/** Shown when a screen fails to render. The drive and the sound live in the store, so they go on. */
function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen title={APP_NAME}>
      <EmptyState
        world="forest"
        weather="rain"
        message={t('crash.message')}
        actionTitle={t('crash.retry')}
        onAction={resetErrorBoundary}
      />
    </Screen>
  );
}

export default CrashScreen;
