import auth from './auth.json';
import banking from './banking.json';
import brand from './brand.json';
import calculators from './calculators.json';
import card from './card.json';
import clients from './clients.json';
import common from './common.json';
import goals from './goals.json';
import guides from './guides.json';
import home from './home.json';
import learn from './learn.json';
import onboarding from './onboarding.json';
import outreach from './outreach.json';
import posters from './posters.json';
import profile from './profile.json';
import reference from './reference.json';
import settings from './settings.json';
import share from './share.json';
import sync from './sync.json';
import tasks from './tasks.json';
import transfer from './transfer.json';
import video from './video.json';
import wallpapers from './wallpapers.json';
import website from './website.json';

export const hi = {
  auth,
  banking,
  brand,
  calculators,
  card,
  clients,
  common,
  goals,
  guides,
  home,
  learn,
  onboarding,
  outreach,
  posters,
  profile,
  reference,
  settings,
  share,
  sync,
  tasks,
  transfer,
  video,
  wallpapers,
  website,
};
