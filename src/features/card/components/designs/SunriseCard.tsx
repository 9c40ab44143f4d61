import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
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
import { LANDSCAPE } from './formats';

const SUN_RADII = [250, 340, 430];

/** The name in a sky of the brand color, with the logo as the sun above rolling ground. */
export function SunriseCard(content: CardContent): ReactElement {
  const { brand, qrValue } = content;
  const { paper, ink, inkSecondary, gold } = posterColors;
  return (
    <>
      <Backdrop {...LANDSCAPE} color={brand.color} shade={[0.45, 0]}>
        {SUN_RADII.map(radius => (
          <Circle
            key={radius}
            cx={1520}
            cy={215}
            r={radius}
            fill={gold}
            fillOpacity={0.09}
          />
        ))}
        <Circle cx={1520} cy={215} r={165} fill={gold} />
        <Path
          d="M0 440C420 330 760 520 1160 400S1620 300 1750 320V1000H0Z"
          fill={paper}
          fillOpacity={0.22}
        />
        <Path
          d="M0 400C420 500 800 440 1120 385S1600 340 1750 380V1000H0Z"
          fill={cardColors.cream}
        />
        <Path
          d="M0 975C400 930 700 1010 1100 975S1600 950 1750 968V1000H0Z"
          fill={brand.color}
        />
      </Backdrop>
      <Photo brand={brand} x={230} y={215} size={290} ringColor={paper} />
      <Box bounds={[420, 55, 890, 310]}>
        <NameBlock
          name={brand.name}
          designation={brand.designation}
          width={890}
          fontSize={110}
          nameColor={paper}
          designationColor={paper}
        />
      </Box>
      <LogoTile uri={brand.logoUri} x={1520} y={205} size={180} />
      <Box bounds={[90, 475, 1080, 465]} gap={20}>
        <Credentials brand={brand} width={1080} color={inkSecondary} />
        <ContactList
          content={content}
          maxWidth={1080}
          maxHeight={370}
          textColor={ink}
          iconColor={ink}
          badgeColor={gold}
        />
      </Box>
      <QrTile value={qrValue} x={1450} y={640} captionColor={inkSecondary} />
    </>
  );
}
