import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { G, Path, Rect } from 'react-native-svg';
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

const LATTICE_CELL_SIZE = 100;
const LATTICE_COLUMN_COUNT = PORTRAIT.width / LATTICE_CELL_SIZE;
const LATTICE_ROW_COUNT = Math.ceil(PORTRAIT.height / LATTICE_CELL_SIZE);
const LATTICE_PATH = Array.from(
  { length: LATTICE_COLUMN_COUNT * LATTICE_ROW_COUNT },
  (_, index) => {
    const x = (index % LATTICE_COLUMN_COUNT) * LATTICE_CELL_SIZE;
    const y = Math.floor(index / LATTICE_COLUMN_COUNT) * LATTICE_CELL_SIZE;
    return `M${x + 50} ${y}q0 50 50 50q-50 0-50 50q0-50-50-50q50 0 50-50Z`;
  },
).join('');
const ARCH_PATH =
  'M60 1330V470Q50 360 150 335Q150 225 270 205Q300 110 400 100Q470 88 500 40Q530 88 600 100Q700 110 730 205Q850 225 850 335Q950 360 940 470V1330Z';

/** A palace window in a lattice wall. */
export function ArchCard(content: CardContent): ReactElement {
  const { brand, qrValue } = content;
  const { paper, ink, inkSecondary } = posterColors;
  const { brass, champagne, cream } = cardColors;
  return (
    <>
      <Backdrop {...PORTRAIT} color={brand.color} shade={[0.1, 0.5]}>
        <Path
          d={LATTICE_PATH}
          fill={champagne}
          fillOpacity={0.05}
          stroke={champagne}
          strokeOpacity={0.14}
          strokeWidth={2}
        />
        <Path d={ARCH_PATH} fill={cream} stroke={brass} strokeWidth={12} />
        <G transform="translate(25 28) scale(0.95 0.962)">
          <Path d={ARCH_PATH} fill="none" stroke={brass} strokeWidth={2} />
        </G>
        <Path d="M30 1324H970V1348H30ZM70 1356H930V1366H70Z" fill={brass} />
        <Rect x={272} y={1182} width={456} height={456} rx={36} fill={brass} />
      </Backdrop>
      <Photo brand={brand} x={500} y={305} size={300} ringColor={brass} />
      <LogoTile uri={brand.logoUri} x={645} y={400} size={120} />
      <Box bounds={[110, 470, 780, 700]} gap={12} style={styles.column}>
        <NameBlock
          name={brand.name}
          designation={brand.designation}
          width={780}
          fontSize={92}
          nameColor={brand.color}
          designationColor={ink}
          align="center"
        />
        <Credentials
          brand={brand}
          width={780}
          color={inkSecondary}
          align="center"
        />
        <ContactList
          content={content}
          maxWidth={780}
          maxHeight={340}
          textColor={ink}
          iconColor={paper}
          badgeColor={brand.color}
        />
      </Box>
      <QrTile value={qrValue} x={500} y={1410} captionColor={paper} />
    </>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', justifyContent: 'space-evenly' },
});
