import type { Design } from '../../pipeline/index.js';
import { buddhaPurnima } from './buddhaPurnima.js';
import { christmas } from './christmas.js';
import { diwali } from './diwali.js';
import { dussehra } from './dussehra.js';
import { eidAlFitr } from './eidAlFitr.js';
import { gandhiJayanti } from './gandhiJayanti.js';
import { ganeshChaturthi } from './ganeshChaturthi.js';
import { gudiPadwa } from './gudiPadwa.js';
import { gujaratiNewYear } from './gujaratiNewYear.js';
import { guruNanakJayanti } from './guruNanakJayanti.js';
import { guruPurnima } from './guruPurnima.js';
import { holi } from './holi.js';
import { independenceDay } from './independenceDay.js';
import { janmashtami } from './janmashtami.js';
import { karwaChauth } from './karwaChauth.js';
import { mahaShivaratri } from './mahaShivaratri.js';
import { mahavirJayanti } from './mahavirJayanti.js';
import { makarSankranti } from './makarSankranti.js';
import { navratri } from './navratri.js';
import { newYear } from './newYear.js';
import { onam } from './onam.js';
import { rakshaBandhan } from './rakshaBandhan.js';
import { ramNavami } from './ramNavami.js';
import { rathYatra } from './rathYatra.js';
import { republicDay } from './republicDay.js';
import { uttarayan } from './uttarayan.js';
import { vaisakhi } from './vaisakhi.js';
import { vasantPanchami } from './vasantPanchami.js';

export const festivalDesigns: Design[] = [
  uttarayan,
  republicDay,
  diwali,
  holi,
  makarSankranti,
  navratri,
  rakshaBandhan,
  eidAlFitr,
  janmashtami,
  buddhaPurnima,
  christmas,
  dussehra,
  gandhiJayanti,
  ganeshChaturthi,
  gudiPadwa,
  gujaratiNewYear,
  guruNanakJayanti,
  guruPurnima,
  independenceDay,
  karwaChauth,
  mahaShivaratri,
  mahavirJayanti,
  newYear,
  onam,
  ramNavami,
  rathYatra,
  vaisakhi,
  vasantPanchami,
];
