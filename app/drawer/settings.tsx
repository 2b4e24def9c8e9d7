import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import InfoRow from '@/components/InfoRow';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import { TEAL } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useAppDispatch } from '@/hooks/use-store';
import { exportBackup, importBackup } from '@/store/thunks/backup';

import type { DrawerScreen } from '../routes';
import DeleteAllRow from '../sections/delete-all-row';
import Preferences from '../sections/preferences';

/** A row whose work takes a while. It spins until that is done. */
function TaskRow({ icon, title, run }: { icon: IconName; title: string; run(): Promise<void> }) {
  const [busy, startTask] = useTransition();
  return (
    <InfoRow
      icon={icon}
      title={title}
      disabled={busy}
      trailing={busy && <ActivityIndicator aria-label={title} color={TEAL.deep} />}
      onPress={() => startTask(run)}
    />
  );
}

function SettingsScreen({ navigation }: DrawerScreen) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <Screen title={t('settings.title')} onMenu={navigation.openDrawer}>
      <Preferences />
      <Section title={t('settings.data')} caption={t('settings.dataNote')}>
        <TaskRow icon="tray-arrow-up" title={t('settings.export')} run={() => dispatch(exportBackup())} />
        <TaskRow icon="tray-arrow-down" title={t('settings.import')} run={() => dispatch(importBackup())} />
        <DeleteAllRow />
      </Section>
      <InfoRow
        opens
        icon="information-outline"
        title={t('about.title')}
        onPress={() => navigation.navigate('about')}
      />
    </Screen>
  );
}

export default SettingsScreen;
