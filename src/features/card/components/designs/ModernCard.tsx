import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Path, Rect } from 'react-native-svg';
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
import { PORTRAIT } from './formats';

const DOT_POSITIONS = [0, 1, 2, 3].flatMap(row =>
  [0, 1, 2, 3].map(column => ({ row, column })),
);

/** Left-aligned, between two bands of geometric tiles. */
export function ModernCard(content: CardContent): ReactElement {
  const { brand, qrValue } = content;
  const { paper, ink, inkSecondary, gold } = posterColors;
  const { mist, midnight } = cardColors;
  return (
    <>
      <Backdrop {...PORTRAIT} color={brand.color} shade={[0, 0]}>
        <Rect y={400} width={1000} height={800} fill={paper} />
        <Rect
          x={600}
          width={400}
          height={400}
          fill={midnight}
          fillOpacity={0.3}
        />
        <Path d="M600 0H800A200 200 0 0 1 600 200Z" fill={gold} />
        <Path d="M800 400V200A200 200 0 0 1 1000 400Z" fill={mist} />
        <Circle
          cx={700}
          cy={300}
          r={62}
          fill="none"
          stroke={paper}
          strokeWidth={26}
        />
        {DOT_POSITIONS.map(({ row, column }) => (
          <Circle
            key={`${row}-${column}`}
            cx={840 + column * 40}
            cy={40 + row * 40}
            r={7}
            fill={gold}
          />
        ))}
        <Path
          d="M400 0H600V200A200 200 0 0 1 400 0Z"
          fill={paper}
          fillOpacity={0.16}
        />
        <Rect
          x={600}
          y={1200}
          width={400}
          height={550}
          fill={midnight}
          fillOpacity={0.3}
        />
        <Circle cx={800} cy={1400} r={150} fill={paper} fillOpacity={0.16} />
        <Path d="M600 1750A200 200 0 0 1 800 1600V1750Z" fill={mist} />
        <Path d="M800 1600H1000A200 150 0 0 1 800 1750Z" fill={gold} />
      </Backdrop>
      <Photo brand={brand} x={255} y={255} size={370} ringColor={paper} />
      <Box bounds={[80, 450, 840, 730]} gap={12} style={styles.column}>
        <NameBlock
          name={brand.name}
          designation={brand.designation}
          width={840}
          fontSize={96}
          nameColor={ink}
          designationColor={brand.color}
        />
        <Credentials brand={brand} width={840} color={inkSecondary} />
        <ContactList
          content={content}
          maxWidth={840}
          maxHeight={350}
          textColor={ink}
          iconColor={brand.color}
          badgeColor={mist}
        />
      </Box>
      <QrTile value={qrValue} x={300} y={1450} captionColor={paper} />
      <LogoTile uri={brand.logoUri} x={800} y={1400} size={190} />
    </>
  );
}

const styles = StyleSheet.create({
  column: { justifyContent: 'space-evenly' },
});
