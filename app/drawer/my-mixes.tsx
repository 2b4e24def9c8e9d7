import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CardList from '@/components/CardList';
import ConfirmSheet from '@/components/ConfirmSheet';
import EmptyState from '@/components/EmptyState';
import IconButton from '@/components/IconButton';
import InfoRow from '@/components/InfoRow';
import MixCard from '@/components/MixCard';
import NameForm from '@/components/NameForm';
import Screen from '@/components/Screen';
import Sheet from '@/components/Sheet';
import type { RowAction } from '@/components/SwipeActions';
import { GAP } from '@/constants/layout';
import { isAudible } from '@/engine/mix/layers';
import { nameProblem } from '@/engine/mix/names';
import type { Mix } from '@/engine/mix/types';
import { mixWorld } from '@/engine/sound/mix-world';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectMixes, selectSoundscape } from '@/store/selectors/saved';
import { mixLoaded } from '@/store/slices/draft';
import { paused } from '@/store/slices/playback';
import { deleteMix, playMix, renameMix } from '@/store/thunks/mixes';
import { feelAction } from '@/utils/haptics';

import type { DrawerScreen } from '../routes';

type OpenSheet = { kind: 'actions' | 'rename' | 'delete'; mix: Mix };

function MyMixesScreen({ navigation }: DrawerScreen) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const mixes = useAppSelector(selectMixes);
  const playingId = useAppSelector((state) => state.playback.playing && selectSoundscape(state).mix?.id);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const handleClose = () => setSheet(null);

  function handlePlay(mix: Mix) {
    feelAction();
    dispatch(playMix(mix));
  }

  function handleEdit(mix: Mix) {
    handleClose();
    dispatch(mixLoaded(mix));
    navigation.navigate('mixer');
  }

  function handleRename(mix: Mix, name: string) {
    if (dispatch(renameMix(mix.id, name)) === 'clash') return t('mixer.nameTaken');
    handleClose();
  }

  const actionsFor = (mix: Mix): RowAction[] => [
    { title: t('common.edit'), icon: 'tune-variant', onPress: () => handleEdit(mix) },
    { title: t('common.rename'), icon: 'pencil-outline', onPress: () => setSheet({ kind: 'rename', mix }) },
    {
      title: t('common.delete'),
      icon: 'trash-can-outline',
      destructive: true,
      onPress: () => setSheet({ kind: 'delete', mix }),
    },
  ];

  const renderMix = ({ item: mix }: { item: Mix }) => (
    <MixCard
      // A recycled card must not inherit another's open swipe.
      key={mix.id}
      name={mix.name}
      world={mixWorld(mix.layers)}
      layers={mix.layers.filter(isAudible)}
      coachEnabled={mix.coachEnabled}
      playing={mix.id === playingId}
      actions={actionsFor(mix)}
      onPlay={() => handlePlay(mix)}
      onMore={() => setSheet({ kind: 'actions', mix })}
    />
  );

  return (
    <Screen
      title={t('mixes.title')}
      onMenu={navigation.openDrawer}
      trailing={
        playingId && <IconButton icon="pause" label={t('common.pause')} onPress={() => dispatch(paused())} />
      }
      list={mixes.length > 0}
    >
      {mixes.length > 0 ? (
        <CardList data={mixes} renderItem={renderMix} />
      ) : (
        <EmptyState
          world="ocean"
          message={t('mixes.empty')}
          actionTitle={t('mixes.openMixer')}
          onAction={() => navigation.navigate('mixer')}
        />
      )}
      {sheet?.kind === 'actions' && (
        <Sheet verbatim title={sheet.mix.name} onClose={handleClose}>
          <View style={styles.actions}>
            {actionsFor(sheet.mix).map(({ destructive, ...action }) => (
              <InfoRow key={action.icon} {...action} color={destructive ? 'danger' : 'text'} />
            ))}
          </View>
        </Sheet>
      )}
      {sheet?.kind === 'rename' && (
        <Sheet guarded title={t('mixes.renameTitle')} onClose={handleClose}>
          <NameForm
            initialName={sheet.mix.name}
            check={nameProblem}
            onSubmit={(name) => handleRename(sheet.mix, name)}
          />
        </Sheet>
      )}
      {sheet?.kind === 'delete' && (
        <ConfirmSheet
          title={t('mixes.deleteTitle')}
          message={t('mixes.deleteBody', { name: sheet.mix.name })}
          onDelete={() => dispatch(deleteMix(sheet.mix))}
          onClose={handleClose}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: GAP.small },
});

export default MyMixesScreen;
