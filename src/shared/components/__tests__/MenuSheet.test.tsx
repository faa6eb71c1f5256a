import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';
import '../../../i18n';
import { MenuSheet } from '../MenuSheet';

function TwoMenus({ isRemounted }: { isRemounted: boolean }) {
  const [title, setTitle] = useState<string | null>('First');
  if (title === null) return null;
  return (
    <MenuSheet
      key={isRemounted ? title : undefined}
      title={title}
      items={[{ icon: 'add', label: 'Next', onPress: () => setTitle('Second') }]}
      onClose={() => setTitle(null)}
    />
  );
}

function chooseNext() {
  const modal = screen.UNSAFE_getByType(Modal);
  fireEvent.press(screen.getByText('Next'));
  if (Platform.OS === 'ios') fireEvent(modal, 'dismiss');
}

test('an item can show another menu in the same sheet', async () => {
  render(<TwoMenus isRemounted={false} />);
  chooseNext();
  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

test('an item can replace the sheet with another', async () => {
  render(<TwoMenus isRemounted />);
  chooseNext();
  expect(await screen.findByText('Second')).toBeOnTheScreen();
});
