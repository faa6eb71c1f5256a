import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RecyclingList } from '../RecyclingList';

function buildList(names: string[]) {
  return (
    <RecyclingList
      data={names}
      keyExtractor={(name) => name}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

function findLayoutHandler(text: string) {
  let element = screen.getByText(text);
  while (!element.props.onLayout) element = element.parent!;
  return element.props.onLayout;
}

test('ignores the layout event of an item that has left the list', async () => {
  await render(buildList(['First', 'Last']));
  await screen.findByText('Last');
  const onLayout = findLayoutHandler('Last');

  await screen.rerender(buildList(['First']));

  expect(() => onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 300, height: 40 } } })).not.toThrow();
});
