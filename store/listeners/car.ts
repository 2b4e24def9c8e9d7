import { shallowEqual } from 'react-redux';

import { buildCard, calmForCard, type CalmReading } from '@/engine/car/card';
import { buildCatalogue, carItem } from '@/engine/car/catalogue';
import type { CarItem } from '@/engine/car/types';
import { mixWorld } from '@/engine/sound/mix-world';

import { selectCalm, selectDrive } from '../selectors/live';
import { selectLanguage, selectMixes, selectSoundscape, selectTrips } from '../selectors/saved';
import { selectWantsSound } from '../selectors/sound';
import { selectScoringOff } from '../selectors/speed';
import type { AppStore, RootState, Tools } from '../types';
import { observe } from './observe';

export function listenForCar(store: AppStore, { car, i18n }: Tools): void {
  observe(
    store,
    (state) => ({ mixes: selectMixes(state), language: selectLanguage(state), unread: state.saved.unread }),
    // Until the mixes can be read, the car's own copy of them is the better one.
    ({ mixes, language, unread }) =>
      unread || car.setCatalogue(buildCatalogue(mixes, i18n.getFixedT(language))),
    shallowEqual,
  );

  let shown: CalmReading | null = null;

  function selectCardFacts(state: RootState) {
    const drive = selectDrive(state);
    shown = drive ? calmForCard(shown, { calm: selectCalm(state), atMs: drive.elapsedMs }) : null;
    return {
      language: selectLanguage(state),
      soundscape: selectSoundscape(state),
      draftWorld: state.playback.preview === 'draft' ? mixWorld(state.draft.current.layers) : null,
      playing: selectWantsSound(state),
      connection: state.device.connection,
      scoringOff: selectScoringOff(state),
      calm: shown?.calm ?? null,
      parkedScore: !drive && state.live.standing ? (selectTrips(state)[0]?.overall ?? null) : null,
    };
  }

  observe(
    store,
    selectCardFacts,
    ({ language, soundscape, draftWorld, ...status }) => {
      const t = i18n.getFixedT(language);
      const item: CarItem = draftWorld
        ? { id: soundscape.id, title: t('mixer.title'), subtitle: t('mixer.preview'), artwork: draftWorld }
        : carItem(soundscape, t);
      car.setCard(buildCard(item, status, t));
    },
    shallowEqual,
  );
}
