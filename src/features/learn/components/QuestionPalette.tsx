import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  Icon,
  Sheet,
  Touchable,
} from '../../../components/common';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import {
  createStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useTheme,
} from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { UNANSWERED } from '../attempts';
import type { MockSession } from '../mockSession';
import { AnswerCounts } from './AnswerCounts';

const CELL_GAP = spacing.xs;

interface QuestionPaletteProps {
  session: MockSession;
  onSelect: (index: number) => void;
  onSubmit: () => void;
  onClose: () => void;
}

export function QuestionPalette({
  session,
  onSelect,
  onSubmit,
  onClose,
}: QuestionPaletteProps): ReactElement {
  const { t } = useTranslation('learn');
  const styles = useStyles();
  const { colors } = useTheme();
  const [gridWidth, handleLayout] = useLayoutWidth();
  const { answers, markedIndexes, currentIndex } = session;
  const columnCount = Math.max(
    Math.floor((gridWidth + CELL_GAP) / (MIN_TOUCH_SIZE + CELL_GAP)),
    1,
  );
  const cellWidth = Math.floor((gridWidth + CELL_GAP) / columnCount - CELL_GAP);

  function renderCell(answer: number, index: number): ReactElement {
    const isAnswered = answer !== UNANSWERED;
    const isMarked = markedIndexes.includes(index);
    return (
      <Touchable
        key={index}
        label={joinDetails([
          t('question.position', { number: index + 1, total: answers.length }),
          t(isAnswered ? 'palette.answered' : 'palette.unanswered'),
          isMarked ? t('palette.marked') : undefined,
        ])}
        onPress={() => onSelect(index)}
        style={[
          styles.cell,
          { width: cellWidth },
          index === currentIndex && styles.currentCell,
        ]}
      >
        <View style={[styles.face, isAnswered && styles.answeredFace]}>
          <AppText
            variant="bodyStrong"
            color={isAnswered ? colors.background : colors.textOnTint}
            maxFontSizeMultiplier={1.4}
          >
            {String(index + 1)}
          </AppText>
        </View>
        {isMarked && (
          <View style={styles.flag}>
            <Icon name="flag" size={10} color={colors.background} />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <Sheet
      title={t('palette.title')}
      onClose={onClose}
      footer={<Button label={t('mock.submit')} onPress={onSubmit} />}
    >
      <AnswerCounts session={session} />
      <View style={styles.grid} onLayout={handleLayout}>
        {answers.map(renderCell)}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CELL_GAP },
  cell: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 1,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.md,
  },
  currentCell: { borderColor: colors.text },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm - 1,
    backgroundColor: colors.mutedFill,
  },
  answeredFace: { backgroundColor: colors.accents.blue },
  flag: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.background,
    borderRadius: radii.pill,
    backgroundColor: colors.accents.amber,
  },
}));
