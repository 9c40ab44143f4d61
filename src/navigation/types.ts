import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AuthParamList } from '../features/auth/routes';
import type { BankingParamList } from '../features/banking/routes';
import type { BrandParamList } from '../features/brand/routes';
import type { CalculatorParamList } from '../features/calculators/routes';
import type { CardParamList } from '../features/card/routes';
import type { ClientParamList } from '../features/clients/routes';
import type { GoalParamList } from '../features/goals/routes';
import type { LearnParamList } from '../features/learn/routes';
import type { OutreachParamList } from '../features/outreach/routes';
import type { PosterParamList } from '../features/posters/routes';
import type { ReferenceParamList } from '../features/reference/routes';
import type { SettingsParamList } from '../features/settings/routes';
import type { ShareParamList } from '../features/share/routes';
import type { SyncParamList } from '../features/sync/routes';
import type { TaskParamList } from '../features/tasks/routes';
import type { TransferParamList } from '../features/transfer/routes';
import type { VideoParamList } from '../features/video/routes';
import type { WallpaperParamList } from '../features/wallpapers/routes';
import type { WebsiteParamList } from '../features/website/routes';

export type FeatureParamList = AuthParamList &
  BankingParamList &
  BrandParamList &
  CalculatorParamList &
  CardParamList &
  ClientParamList &
  GoalParamList &
  LearnParamList &
  OutreachParamList &
  PosterParamList &
  ReferenceParamList &
  SettingsParamList &
  ShareParamList &
  SyncParamList &
  TaskParamList &
  TransferParamList &
  VideoParamList &
  WallpaperParamList &
  WebsiteParamList;

export type TabParamList = {
  Home: undefined;
  Posters: undefined;
  Calculators: undefined;
  Clients: undefined;
  Profile: undefined;
};

export type DrawerParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type RootStackParamList = FeatureParamList & {
  Main: NavigatorScreenParams<DrawerParamList> | undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
