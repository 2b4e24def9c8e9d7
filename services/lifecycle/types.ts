import type { Subscribe } from '@/utils/channel';

export type Lifecycle = {
  inFront(): boolean;
  onChange: Subscribe<boolean>;
};
