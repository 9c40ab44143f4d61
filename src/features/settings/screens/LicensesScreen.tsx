import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  ListRow,
  RowGroup,
  Screen,
  Sheet,
} from '../../../components/common';
import licenses from '../licenses.json';

type PackageLicense = (typeof licenses)[number];

export default function LicensesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const [openLicense, setOpenLicense] = useState<PackageLicense | null>(null);
  return (
    <Screen title={t('licenses.title')}>
      <AppText tone="textSecondary">{t('licenses.introduction')}</AppText>
      <RowGroup>
        {licenses.map(entry => (
          <ListRow
            key={entry.name}
            title={entry.name}
            subtitle={entry.license}
            onPress={() => setOpenLicense(entry)}
          />
        ))}
      </RowGroup>
      {openLicense && (
        <Sheet title={openLicense.name} onClose={() => setOpenLicense(null)}>
          <AppText variant="small" tone="textSecondary" selectable>
            {openLicense.text}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}
