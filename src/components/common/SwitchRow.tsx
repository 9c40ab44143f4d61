import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'accent'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          thumbColor={colors.hero.text}
          hitSlop={14}
        />
      }
    />
  );
}
