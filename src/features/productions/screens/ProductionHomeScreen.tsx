import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteProduction } from '../../../database/repositories/productions';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { MenuSheet, type MenuItem } from '../../../shared/components/MenuSheet';
import { Screen } from '../../../shared/components/Screen';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { useConfirm } from '../../../shared/hooks/useConfirm';
import { useRole } from '../../../shared/hooks/useRole';
import { useRow } from '../../../shared/hooks/useRows';
import { useSave } from '../../../shared/hooks/useSave';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ProductionFormSheet } from '../components/ProductionFormSheet';
import { ProductionHomeContent } from '../components/ProductionHomeContent';

export function ProductionHomeScreen({
  route,
  navigation,
}: ScreenProps<'ProductionHome'>): ReactElement | null {
  const { productionId } = route.params;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const save = useSave();
  const production = useRow('production', productionId, productionId);
  const role = useRole(productionId);
  const [openSheet, setOpenSheet] = useState<'menu' | 'form' | null>(null);
  if (!production) return null;
  const { title, venueNote } = production;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('productions.deleteTitle', { title }),
      message: t('productions.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await save((store) => deleteProduction(store, productionId));
  }

  const menuItems: MenuItem[] = [
    {
      icon: 'create',
      label: t('productions.editDetails'),
      isDisabled: role === 'viewer',
      onPress: () => setOpenSheet('form'),
    },
    {
      icon: 'file-tray-full',
      label: t('productions.rejected.title'),
      onPress: () => navigation.navigate('RejectedChanges', { productionId }),
    },
    {
      icon: 'trash',
      label: t('productions.deleteProduction'),
      isDestructive: true,
      isDisabled: role !== 'owner',
      onPress: confirmDeletion,
    },
  ];

  return (
    <Screen>
      <NavigationHeader
        title={title}
        subtitle={venueNote}
        right={
          <IconOnlyButton
            icon="ellipsis-horizontal-circle-outline"
            label={t('common.more')}
            onPress={() => setOpenSheet('menu')}
          />
        }
      />
      <ProductionHomeContent production={production} />
      {openSheet === 'menu' && (
        <MenuSheet title={title} items={menuItems} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'form' && (
        <ProductionFormSheet production={production} onClose={() => setOpenSheet(null)} />
      )}
    </Screen>
  );
}
