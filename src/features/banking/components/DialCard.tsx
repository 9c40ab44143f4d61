import type { ReactElement } from 'react';
import {
  AppText,
  Button,
  HeroCard,
  HeroValue,
  type Action,
} from '../../../components/common';
import { useTheme } from '../../../theme';

interface DialCardProps {
  caption: string;
  number: string;
  instruction: string;
  action: Action;
}

export function DialCard({
  caption,
  number,
  instruction,
  action,
}: DialCardProps): ReactElement {
  const { hero } = useTheme().colors;
  return (
    <HeroCard>
      <HeroValue caption={caption} value={number} />
      <AppText variant="small" color={hero.caption}>
        {instruction}
      </AppText>
      <Button {...action} icon="call" variant="onHero" />
    </HeroCard>
  );
}
