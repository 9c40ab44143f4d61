import { useNavigation } from '@react-navigation/native';
import { useSavePoster, type CreationDraft } from './useCreations';

interface CreationSharer {
  /** Renders and stores the draft, then opens the Share screen. */
  shareCreation(draft: CreationDraft, onSaved?: () => void): void;
  isRendering: boolean;
}

export function useCreationSharer(): CreationSharer {
  const navigation = useNavigation();
  const posterSave = useSavePoster();
  return {
    isRendering: posterSave.isPending,
    shareCreation(draft, onSaved) {
      posterSave.mutate(draft, {
        onSuccess(file) {
          onSaved?.();
          navigation.navigate('Share', { ...file, creationId: draft.id });
        },
      });
    },
  };
}
