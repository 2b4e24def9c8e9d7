import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@/components/AppText';
import ButtonRow from '@/components/ButtonRow';
import NameForm from '@/components/NameForm';
import Sheet from '@/components/Sheet';
import { MAX_MIXES } from '@/constants/limits';
import { findByName, nameProblem } from '@/engine/mix/names';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectMixes } from '@/store/selectors/saved';
import { saveDraft } from '@/store/thunks/mixes';

function SaveMixSheet({ initialName, onClose }: { initialName: string; onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [{ name, clashes }, setAttempt] = useState({ name: initialName, clashes: false });
  const namesake = useAppSelector((state) => (clashes ? findByName(selectMixes(state), name) : undefined));

  function handleSave(typed: string, overwrite = false) {
    const outcome = dispatch(saveDraft(typed, { overwrite }));
    if (outcome === 'full') return t('mixer.full', { max: MAX_MIXES });
    if (outcome === 'clash') setAttempt({ name: typed, clashes: true });
    else onClose();
  }

  return (
    <Sheet guarded title={t(namesake ? 'mixer.clashTitle' : 'mixer.saveTitle')} onClose={onClose}>
      {namesake ? (
        <>
          <AppText>{t('mixer.clashBody', { name: namesake.name })}</AppText>
          <ButtonRow
            secondary={{ title: t('common.rename'), onPress: () => setAttempt({ name, clashes: false }) }}
            main={{ title: t('mixer.overwrite'), variant: 'danger', onPress: () => handleSave(name, true) }}
          />
        </>
      ) : (
        <NameForm initialName={name} check={nameProblem} onSubmit={handleSave} />
      )}
    </Sheet>
  );
}

export default SaveMixSheet;
