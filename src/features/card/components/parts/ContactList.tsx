import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitText } from '../../../../components/capture';
import { Icon, type IconName } from '../../../../components/common';
import { formatPhoneNumber } from '../../../../utils/phoneNumber';
import type { CardContent } from '../../cardContent';
import { CanvasText, useCanvasScale } from './canvas';

const MAX_ROW_HEIGHT = 88;

interface ContactRow {
  icon: IconName;
  text: string;
}

function listContactRows({ brand, websiteAddress }: CardContent): ContactRow[] {
  const { phone, whatsapp, email, city } = brand;
  const rows: ContactRow[] = [
    { icon: 'call', text: formatPhoneNumber(phone) },
    {
      icon: 'logo-whatsapp',
      text: whatsapp === phone ? '' : formatPhoneNumber(whatsapp),
    },
    { icon: 'mail', text: email },
    { icon: 'globe-outline', text: websiteAddress },
    { icon: 'location', text: city },
  ];
  return rows.filter(row => row.text);
}

interface ContactListProps {
  content: CardContent;
  maxWidth: number;
  maxHeight: number;
  textColor: string;
  iconColor: string;
  badgeColor: string;
}

/** As wide as its longest row, so that a parent can center it. */
export function ContactList({
  content,
  maxWidth,
  maxHeight,
  textColor,
  iconColor,
  badgeColor,
}: ContactListProps): ReactElement {
  const scale = useCanvasScale();
  const rows = listContactRows(content);
  const rowHeight = Math.min(MAX_ROW_HEIGHT, maxHeight / rows.length);
  const badgeSize = rowHeight * 0.78;
  const gap = rowHeight * 0.3;
  const textBounds = {
    width: maxWidth - badgeSize - gap,
    maxHeight: rowHeight,
    maxFontSize: rowHeight * 0.56,
    maxLineCount: 1,
  };
  const textWidth = Math.ceil(
    Math.max(...rows.map(row => fitText(row.text, textBounds).width)),
  );
  return (
    <View>
      {rows.map(({ icon, text }) => (
        <View
          key={icon}
          style={[styles.row, { height: rowHeight * scale, gap: gap * scale }]}
        >
          <View
            style={[
              styles.badge,
              {
                width: badgeSize * scale,
                height: badgeSize * scale,
                borderRadius: (badgeSize / 2) * scale,
                backgroundColor: badgeColor,
              },
            ]}
          >
            <Icon
              name={icon}
              size={badgeSize * 0.56 * scale}
              color={iconColor}
            />
          </View>
          <CanvasText
            {...textBounds}
            text={text}
            width={textWidth}
            weight={icon === 'call' ? 700 : 500}
            color={textColor}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  badge: { alignItems: 'center', justifyContent: 'center' },
});
