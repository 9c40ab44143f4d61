import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  IconButton,
  showSaveError,
  showToast,
} from '../../../components/common';
import { RecordSection } from '../../../components/records';
import type { Client } from '../../../database/records';
import { useSaveRecords, useUpdateRecord } from '../../../hooks/api/useRecords';
import { useTheme } from '../../../theme';
import { listFamilyMembers, mergeHouseholds } from '../../../utils/household';
import { ClientPickerSheet } from './ClientPickerSheet';
import { ClientRow } from './ClientRow';

export function FamilySection({
  client,
  clients,
}: {
  client: Client;
  clients: readonly Client[];
}): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const saveClients = useSaveRecords('client');
  const updateClient = useUpdateRecord('client');
  const [openSheet, setOpenSheet] = useState<'options' | 'picker' | null>(null);
  const members = listFamilyMembers(client, clients);
  const closeSheet = (): void => setOpenSheet(null);

  function removeMember({ id, name, householdId }: Client): void {
    const undoRemoval = (): void =>
      updateClient.mutate({ id, householdId }, { onError: showSaveError });
    updateClient.mutate(
      { id, householdId: null },
      {
        onError: showSaveError,
        onSuccess: () =>
          showToast(t('family.removed', { name }), {
            action: { label: t('common:actions.undo'), onPress: undoRemoval },
          }),
      },
    );
  }

  return (
    <>
      <RecordSection
        title={t('family.title')}
        emptyHint={t('family.emptyHint')}
        addAction={{
          label: t('family.add'),
          onPress: () => setOpenSheet('options'),
        }}
      >
        {members.map(member => (
          <ClientRow
            key={member.id}
            client={member}
            onPress={() =>
              navigation.dispatch(
                StackActions.push('ClientDetail', { clientId: member.id }),
              )
            }
            trailing={
              <IconButton
                icon="remove-circle-outline"
                color={colors.textSecondary}
                label={t('family.remove', { name: member.name })}
                onPress={() => removeMember(member)}
              />
            }
          />
        ))}
      </RecordSection>
      {openSheet === 'options' && (
        <ActionSheet
          title={t('family.add')}
          onClose={closeSheet}
          actions={[
            {
              icon: 'person-add',
              title: t('family.addNew'),
              onPress: () =>
                navigation.navigate('ClientForm', { relativeId: client.id }),
            },
            {
              icon: 'people',
              accent: 'blue',
              title: t('family.linkExisting'),
              onPress: () => setOpenSheet('picker'),
            },
          ]}
        />
      )}
      {openSheet === 'picker' && (
        <ClientPickerSheet
          excludedIds={[client, ...members].map(member => member.id)}
          onSelect={relative =>
            saveClients.mutate(mergeHouseholds(client, relative, clients), {
              onError: showSaveError,
            })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
