import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../components/common';
import { destinations, type DestinationName } from './destinations';

interface DestinationRowProps {
  name: DestinationName;
  subtitle?: string;
}

export function DestinationRow({
  name,
  subtitle,
}: DestinationRowProps): ReactElement {
  const { t } = useTranslation();
  const { icon, accent, open } = destinations[name];
  return (
    <ListRow
      icon={icon}
      accent={accent}
      title={t(`destinations.${name}`)}
      subtitle={subtitle}
      onPress={open}
    />
  );
}
