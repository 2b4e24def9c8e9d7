import type { SoundId } from '@/constants/sounds';

export type Layer = {
  soundId: SoundId;
  enabled: boolean;
  /** 0 to 100. */
  volume: number;
};

export type LayerChange = Pick<Layer, 'soundId'> & Partial<Layer>;

export type Mix = {
  id: string;
  name: string;
  layers: Layer[];
  coachEnabled: boolean;
  createdAt: string;
  updatedAt: string;
};
