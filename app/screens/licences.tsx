import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import LICENCES from '@/assets/licences.json';
import AppText from '@/components/AppText';
import CardList from '@/components/CardList';
import InfoRow from '@/components/InfoRow';
import Screen from '@/components/Screen';
import Sheet from '@/components/Sheet';

import type { PushedScreen } from '../routes';

type Work = (typeof LICENCES.works)[number];

function LicencesScreen({ navigation }: PushedScreen<'licences'>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<Work | null>(null);

  const renderWork = ({ item }: { item: Work }) => (
    <InfoRow opens verbatim title={item.id} caption={item.licence} onPress={() => setOpen(item)} />
  );

  return (
    <Screen list title={t('about.licences')} onBack={navigation.goBack}>
      <CardList data={LICENCES.works} renderItem={renderWork} />
      {open && (
        <Sheet verbatim title={open.id} onClose={() => setOpen(null)}>
          <AppText size="small" verbatim>
            {LICENCES.notices[open.notice]}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}

export default LicencesScreen;
