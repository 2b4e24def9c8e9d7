import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Artwork from '@/components/Artwork';
import type { CarItem, CarTab, MediaCard } from '@/engine/car/types';

import type { Rig } from '../rig';
import { Choice, Glyph, Group, useSignal } from './controls';
import './head-unit.css';

type Car = Rig['car'];

const Entry = ({ item }: { item: CarItem }) => (
  <>
    <div className="cover" data-artwork={item.artwork}>
      <Artwork world={item.artwork} style={StyleSheet.absoluteFill} />
    </div>
    <div className="words">
      <b dir="auto">{item.title}</b> <small dir="auto">{item.subtitle}</small>
    </div>
  </>
);

function Browser({ car, tabs, currentId }: { car: Car; tabs: CarTab[]; currentId?: string }) {
  const [tabId, setTabId] = useState('worlds');
  const tab = tabs.find(({ id }) => id === tabId);

  return (
    <>
      <div role="tablist" className="tabs">
        {tabs.map(({ id, title }) => (
          <button key={id} role="tab" aria-selected={id === tabId} onClick={() => setTabId(id)}>
            {title}
          </button>
        ))}
      </div>
      <div role="tabpanel" aria-label={tab?.title} className={tab?.grid ? 'items grid' : 'items'}>
        {tab?.items.map((item) => (
          <button
            key={item.id}
            aria-current={item.id === currentId}
            onClick={() => car.send({ type: 'playItem', id: item.id })}
          >
            <Entry item={item} />
          </button>
        ))}
        {tab?.items.length === 0 && <p>{tab.emptyText}</p>}
      </div>
    </>
  );
}

function NowPlaying({ car, card }: { car: Car; card: MediaCard }) {
  const toggle = card.playing ? 'pause' : 'play';
  return (
    <div role="group" aria-label="Media card" className="now-playing">
      <Entry item={card} />
      <button aria-label="Car previous" onClick={() => car.send({ type: 'previous' })}>
        <Glyph name="skip-previous" />
      </button>
      <button aria-label={`Car ${toggle}`} className="toggle" onClick={() => car.send({ type: toggle })}>
        <Glyph name={toggle} />
      </button>
      <button aria-label="Car next" onClick={() => car.send({ type: 'next' })}>
        <Glyph name="skip-next" />
      </button>
    </div>
  );
}

function HeadUnit({ car }: { car: Car }) {
  const { connection, catalogue, card, notice } = useSignal(car.screen);

  return (
    <Group title="Car">
      <Choice
        label="Connection"
        value={connection}
        options={[
          ['none', 'Disconnect'],
          ['projected', 'Project the phone'],
          ['builtin', 'Built-in'],
        ]}
        onChange={car.connect}
      />
      {connection === 'none' ? (
        <div className="head-unit off">
          <Glyph name="steering" />
          <p>Connect to browse and play from the car’s screen.</p>
        </div>
      ) : (
        <div className="head-unit">
          <Browser car={car} tabs={catalogue?.tabs ?? []} currentId={card?.playing ? card.id : undefined} />
          {card && <NowPlaying car={car} card={card} />}
          <form action={(form) => car.send({ type: 'search', query: String(form.get('query')) })}>
            <input
              name="query"
              aria-label="Voice request"
              placeholder="Type what you would say: play ocean"
              autoComplete="off"
            />
            <button aria-label="Say it">
              <Glyph name="microphone" />
            </button>
          </form>
          {notice && <p role="status">{notice}</p>}
        </div>
      )}
    </Group>
  );
}

export default HeadUnit;
