import { createI18n } from '@/config/i18n';
import { LANGUAGES } from '@/constants/languages';
import { matchVoice } from '@/engine/car/voice';
import { mixSoundscape, worldSoundscape } from '@/engine/soundscapes';

import { makeMix } from '../support/records';

const REQUESTS = {
  en: {
    worlds: ['Play the forest on Stillroad', 'play some ocean sounds', 'mountain, please'],
    quietForest: ['play forest sound only', 'play the forest without the coach'],
    noCoach: 'play without the coach',
    coachedForest: 'play the forest with coach',
    nothing: ['play some music', 'resume Stillroad, please'],
    mix: ['Night rain', 'play my night rain mix'],
    unknown: 'play some jazz',
  },
  fr: {
    worlds: ['Mets la forêt sur Stillroad', "lance le bruit de l'océan", 'joue Montagne'],
    quietForest: ['mets foret son seul', 'mets la forêt sans le coach'],
    noCoach: 'mets juste le son',
    coachedForest: 'mets la forêt avec le coach',
    nothing: ["mets-moi un peu de musique s'il te plaît", 'reprends la lecture'],
    mix: ['Pluie d’été', "joue mon mix pluie d'été"],
    unknown: 'mets du jazz',
  },
  de: {
    worlds: ['Spiel den Wald auf Stillroad', 'ich möchte das Meer hören', 'spiele Berge ab'],
    quietForest: ['Wald, nur Klang', 'spiel Wald ohne den Coach'],
    noCoach: 'bitte ohne Coach abspielen',
    coachedForest: 'spiel Wald mit dem Coach',
    nothing: ['spiel mal etwas Musik ab', 'mach Stillroad an'],
    mix: ['Nächtlicher Regen', 'spiel meinen Mix nächtlicher Regen'],
    unknown: 'spiel Jazz',
  },
  es: {
    worlds: ['Pon el bosque en Stillroad', 'quiero escuchar el océano', 'ponme sonidos de montaña'],
    quietForest: ['bosque, solo sonido', 'pon el bosque sin el coach'],
    noCoach: 'pon solo el sonido',
    coachedForest: 'pon el bosque con el coach',
    nothing: ['pon algo de música, por favor', 'reproduce Stillroad'],
    mix: ['Lluvia nocturna', 'pon mi mezcla lluvia nocturna'],
    unknown: 'pon algo de jazz',
  },
  it: {
    worlds: ['Metti la foresta su Stillroad', "fammi sentire il suono dell'oceano", 'riproduci Montagna'],
    quietForest: ['foresta, solo suoni', 'metti la foresta senza il coach'],
    noCoach: 'metti solo i suoni',
    coachedForest: 'metti la foresta con il coach',
    nothing: ["metti un po' di musica per favore", 'fai partire Stillroad'],
    mix: ['Pioggia notturna', 'metti il mio mix pioggia notturna'],
    unknown: 'metti del jazz',
  },
  'pt-BR': {
    worlds: ['Toca a floresta no Stillroad', 'quero ouvir o som do oceano', 'coloca montanha'],
    quietForest: ['floresta, só o som', 'toca floresta sem o coach'],
    noCoach: 'toca só o som',
    coachedForest: 'toca floresta com o coach',
    nothing: ['toca alguma coisa aí', 'coloca uma música pra mim'],
    mix: ['Chuva de verão', 'toca meu mix chuva de verão'],
    unknown: 'toca um samba',
  },
  'zh-Hans': {
    worlds: ['用Stillroad播放森林', '我想听海的声音', '换成高山'],
    quietForest: ['播放森林纯自然声', '播放森林，不带教练'],
    noCoach: '继续播放，不要教练',
    coachedForest: '播放带教练的森林',
    nothing: ['随便放点音乐吧', '请继续播放'],
    mix: ['森林夜雨', '播放我的混音森林夜雨'],
    unknown: '播放爵士乐',
  },
  ja: {
    worlds: ['Stillroadで森を再生して', '海の音を流して', '山をかけてください'],
    quietForest: ['森を音のみで再生', 'コーチなしで森をかけて'],
    noCoach: '音だけ流して',
    coachedForest: 'コーチありで森をかけて',
    nothing: ['何か音楽をかけて', 'Stillroadを再生してください'],
    mix: ['夜の森', '夜の森のミックスを流して'],
    unknown: 'ジャズをかけて',
  },
  ar: {
    worlds: ['شغّل الغابة على Stillroad', 'أريد سماع صوت المحيط', 'شغل الجبل من فضلك'],
    quietForest: ['شغل الغابة صوت فقط', 'شغل الغابة بدون المدرب'],
    noCoach: 'شغل من دون مدرب',
    coachedForest: 'شغل الغابة مع مدرب',
    nothing: ['شغّل بعض الموسيقى من فضلك', 'اريد ان اسمع شيئًا'],
    mix: ['مطر الليل', 'شغل مزيج مطر الليل'],
    unknown: 'شغل الأخبار',
  },
};

const listener =
  (language, current = worldSoundscape('ocean', true), mixes = []) =>
  (query) =>
    matchVoice(query, current, mixes, createI18n(language).t);

describe.each(LANGUAGES)('a spoken request in %s', (language) => {
  const { worlds, quietForest, noCoach, coachedForest, nothing, mix, unknown } = REQUESTS[language];
  const [mixName, mixRequest] = mix;
  const saved = makeMix(mixName);
  const hear = listener(language);
  const hearOverMix = listener(language, mixSoundscape(saved), [saved]);

  it('plays the world that it names', () => {
    expect(worlds.map(hearOverMix)).toEqual(['forest-coach', 'ocean-coach', 'mountain-coach']);
  });

  it('plays a world with sound only', () => {
    expect(quietForest.map(hear)).toEqual(['forest-sound', 'forest-sound']);
  });

  it('keeps the world when it asks for sound only and names none', () => {
    expect(hear(noCoach)).toBe('ocean-sound');
  });

  it('brings the coach back only when it asks to', () => {
    const hearQuietly = listener(language, worldSoundscape('ocean', false));
    expect([worlds[0], coachedForest].map(hearQuietly)).toEqual(['forest-sound', 'forest-coach']);
  });

  it('plays the current soundscape when it names nothing', () => {
    expect(nothing.map(hear)).toEqual(['ocean-coach', 'ocean-coach']);
    expect(nothing.map(hearOverMix)).toEqual([saved.id, saved.id]);
  });

  it('plays the mix that it names', () => {
    expect(listener(language, undefined, [saved])(mixRequest)).toBe(saved.id);
  });

  it('finds nothing for a name that the app lacks', () => {
    expect(hear(unknown)).toBeNull();
  });
});

it.each(['شغل غابة', 'شغل الغابه', 'شَغِّل الغَابَة'])(
  'hears the Arabic forest however it is spelt: %s',
  (query) => {
    expect(listener('ar')(query)).toBe('forest-coach');
  },
);

it('passes over a word that is said twice', () => {
  expect(listener('en')('play play the the music')).toBe('ocean-coach');
});
