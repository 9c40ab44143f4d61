import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { posterColors } from '../../../../theme';
import type { CardContent } from '../../cardContent';
import { Backdrop } from '../parts/Backdrop';
import { Box } from '../parts/canvas';
import { ContactList } from '../parts/ContactList';
import { Credentials } from '../parts/Credentials';
import { LogoTile } from '../parts/LogoTile';
import { NameBlock } from '../parts/NameBlock';
import { Photo } from '../parts/Photo';
import { QrTile } from '../parts/QrTile';
import { Rosette } from '../parts/Rosette';
import { LANDSCAPE } from './formats';

/** White, with a curved panel in the brand color on the right. */
export function ClassicCard(content: CardContent): ReactElement {
  const { brand, qrValue } = content;
  const { paper, ink, inkSecondary, gold } = posterColors;
  const nameLeft = brand.logoUri ? 300 : 90;
  return (
    <>
      <Backdrop {...LANDSCAPE} color={brand.color} shade={[0, 0.4]}>
        <Rosette x={1465} y={225} radius={400} color={paper} opacity={0.16} />
        <Path
          d="M0 0H1270Q1060 420 1200 1000H0Z"
          fill={paper}
          fillOpacity={0.16}
        />
        <Path d="M0 0H1222Q1050 480 1136 1000H0Z" fill={gold} />
        <Path d="M0 0H1190Q1040 480 1126 1000H0Z" fill={paper} />
        <Rect y={130} width={22} height={180} fill={brand.color} />
      </Backdrop>
      <LogoTile uri={brand.logoUri} x={175} y={220} size={210} />
      <Box bounds={[nameLeft, 70, 1090 - nameLeft, 300]}>
        <NameBlock
          name={brand.name}
          designation={brand.designation}
          width={1090 - nameLeft}
          fontSize={104}
          nameColor={ink}
          designationColor={brand.color}
        />
      </Box>
      <Box bounds={[90, 370, 960, 560]} gap={32}>
        <Credentials brand={brand} width={960} color={inkSecondary} />
        <ContactList
          content={content}
          maxWidth={960}
          maxHeight={420}
          textColor={ink}
          iconColor={paper}
          badgeColor={brand.color}
        />
      </Box>
      <Photo brand={brand} x={1465} y={225} size={320} ringColor={gold} />
      <QrTile value={qrValue} x={1465} y={660} captionColor={paper} />
    </>
  );
}
