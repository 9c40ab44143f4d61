import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common';
import { spacing } from '../../../theme';
import { parseBody, type BodyBlock } from '../bodyBlocks';

function Block({ type, text }: BodyBlock): ReactElement {
  switch (type) {
    case 'heading':
      return (
        <AppText variant="subtitle" role="heading" style={styles.heading}>
          {text}
        </AppText>
      );
    case 'bullet':
      return (
        <View style={styles.bullet}>
          <AppText variant="reading" tone="primary" aria-hidden>
            •
          </AppText>
          <AppText variant="reading" selectable style={styles.bulletText}>
            {text}
          </AppText>
        </View>
      );
    case 'paragraph':
      return (
        <AppText variant="reading" selectable>
          {text}
        </AppText>
      );
  }
}

export function BodyText({ body }: { body: string }): ReactElement {
  return (
    <View style={styles.body}>
      {parseBody(body).map((block, index) => (
        <Block key={index} {...block} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm },
  heading: { marginTop: spacing.sm },
  bullet: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  bulletText: { flex: 1 },
});
