import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { useCanEdit } from '../../../shared/hooks/useCanEdit';
import type { ExportContent } from '../document/exportOptions';

const ROUTES = { charts: 'Charts', script: 'Script', score: 'ScoreSections' } as const;

export function EmptyContent({
  productionId,
  content,
}: {
  productionId: string;
  content: ExportContent;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEdit(productionId);
  return (
    <EmptyState
      icon="print"
      title={t(`pdfExport.empty.${content}.title`)}
      message={t(`pdfExport.empty.${content}.message`)}
    >
      {canEdit && (
        <Button
          label={t(`pdfExport.empty.${content}.action`)}
          onPress={() => navigation.navigate(ROUTES[content], { productionId })}
        />
      )}
    </EmptyState>
  );
}
