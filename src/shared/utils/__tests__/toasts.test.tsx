import { UndoHistory } from '../../../database/UndoHistory';
import { dismissToast, showToast, showUndoToast, useToastStore } from '../toasts';

afterEach(dismissToast);

test('a later action closes an undo toast', () => {
  const undoHistory = new UndoHistory();
  showUndoToast(undoHistory, { message: 'Chart linked' });

  undoHistory.recordAction('production', 'script', []);

  expect(useToastStore.getState().toast).toBeNull();
});

test('a later action keeps the toast that replaced an undo toast', () => {
  const undoHistory = new UndoHistory();
  showUndoToast(undoHistory, { message: 'Chart linked' });
  showToast({ message: 'Invitation sent' });

  undoHistory.recordAction('production', 'script', []);

  expect(useToastStore.getState().toast).toEqual({ message: 'Invitation sent' });
});
