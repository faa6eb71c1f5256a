import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  ref: Ref<View>;
  index: number;
}

/** A layout event can arrive after its item has left the list, and FlashList throws on the stale index. */
function ListCell({ index: _index, onLayout, ...viewProps }: ListCellProps): ReactElement {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => void (currentOnLayout.current = undefined);
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => currentOnLayout.current?.(event)} />;
}

/** Use it in place of `FlashList`, whose props it takes. */
export function RecyclingList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return <FlashList {...props} CellRendererComponent={ListCell} />;
}
