import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Template } from '../../../../api/endpoints/templates';
import { Notice } from '../../../../components/common';
import { useCachedFile } from '../../../../services/mediaCache';
import type { Brand } from '../../../brand';
import { isInsuranceMaterial } from '../../posterBase';

interface EditorNoticesProps {
  template: Template;
  brand: Brand;
}

/** What stands between this template and sharing it: a missing download or a regulatory duty. */
export function EditorNotices({
  template,
  brand,
}: EditorNoticesProps): ReactElement {
  const { t } = useTranslation(['posters', 'common']);
  const navigation = useNavigation();
  const artwork = useCachedFile(template.mediaUrl);
  return (
    <>
      {artwork.error && (
        <Notice
          tone="warning"
          message={t('exportErrors.download')}
          action={{
            label: t('common:actions.retry'),
            onPress: artwork.refetch,
          }}
        />
      )}
      {isInsuranceMaterial(template) && (
        <Notice message={t('editor.insurerApproval')} />
      )}
      {template.regulatoryCategory === 'fund' && !brand.arn && (
        <Notice
          tone="warning"
          message={t('exportErrors.missingArn')}
          action={{
            label: t('editor.addArn'),
            onPress: () => navigation.navigate('BrandKit'),
          }}
        />
      )}
    </>
  );
}
