import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { posterColors } from '../../../../theme';
import { cardColors } from '../../../../theme/cardColors';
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

/** Gold on a deep shade of the brand color, framed like an invitation. */
export function RoyalCard(content: CardContent): ReactElement {
  const { brand, qrValue } = content;
  const { paper } = posterColors;
  const { brass, champagne, midnight } = cardColors;
  const nameWidth = brand.logoUri ? 760 : 940;
  return (
    <>
      <Backdrop {...LANDSCAPE} color={brand.color} shade={[0.6, 0.92]}>
        <Rosette x={340} y={245} radius={270} color={brass} opacity={0.3} />
        <Rosette x={1750} y={1000} radius={430} color={brass} opacity={0.22} />
        <Rect
          x={24}
          y={24}
          width={1702}
          height={952}
          fill="none"
          stroke={brass}
          strokeWidth={5}
        />
        <Path
          d="M72 40H1678A32 32 0 0 0 1710 72V928A32 32 0 0 0 1678 960H72A32 32 0 0 0 40 928V72A32 32 0 0 0 72 40Z"
          fill="none"
          stroke={brass}
          strokeWidth={2}
        />
        <Path d="M640 120V460M640 540V880" stroke={brass} strokeWidth={2} />
        <Path d="M640 476l16 24-16 24-16-24Z" fill={brass} />
      </Backdrop>
      <Photo brand={brand} x={340} y={245} size={280} ringColor={brass} />
      <QrTile value={qrValue} x={340} y={650} captionColor={champagne} />
      <Box bounds={[720, 80, nameWidth, 290]}>
        <NameBlock
          name={brand.name}
          designation={brand.designation}
          width={nameWidth}
          fontSize={102}
          nameColor={champagne}
          designationColor={paper}
        />
      </Box>
      <LogoTile uri={brand.logoUri} x={1585} y={215} size={150} />
      <Box bounds={[720, 370, 940, 540]} gap={32}>
        <Credentials brand={brand} width={940} color={champagne} />
        <ContactList
          content={content}
          maxWidth={940}
          maxHeight={410}
          textColor={paper}
          iconColor={midnight}
          badgeColor={brass}
        />
      </Box>
    </>
  );
}
