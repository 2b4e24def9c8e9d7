import type { DrawerScreenProps } from '@react-navigation/drawer';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type DrawerRoutes = Record<'home' | 'mixer' | 'mixes' | 'trips' | 'settings', undefined>;

export type StackRoutes = Record<'drawer' | 'worlds' | 'about' | 'licences', undefined> & {
  summary: { tripId: string };
};

export type PushedScreen<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type DrawerScreen = CompositeScreenProps<DrawerScreenProps<DrawerRoutes>, PushedScreen<'drawer'>>;
