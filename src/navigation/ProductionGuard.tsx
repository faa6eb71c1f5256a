import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useRole } from '../shared/hooks/useRole';
import { useRow } from '../shared/hooks/useRows';

/** Shows a production's screen while the production exists, and returns to the list once it is deleted or wiped. */
export function ProductionGuard({
  productionId,
  children,
}: {
  productionId: string;
  children: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  const production = useRow('production', productionId, productionId);
  const role = useRole(productionId);
  const isRemoved = production === null;

  useEffect(() => {
    if (isRemoved && navigation.isFocused()) navigation.dispatch(StackActions.popToTop());
  }, [isRemoved, navigation]);

  return production && role ? children : null;
}
