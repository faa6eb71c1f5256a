import type { DialogsAdapter } from '../../src/adapters/dialogs';

const DIALOG_STYLE =
  'width: 270px; padding: 20px 20px 8px; border: 0; border-radius: 14px; background: #2c2c2e; color: #fff; font: 14px/1.4 Inter_400Regular; text-align: center';
const BUTTON_STYLE =
  'display: block; width: 100%; min-height: 44px; border: 0; border-top: 1px solid #48484a; background: none; font: 16px Inter_600SemiBold; outline: none';

function createElement(tagName: string, text: string, style: string): HTMLElement {
  const element = document.createElement(tagName);
  element.textContent = text;
  element.style.cssText = style;
  return element;
}

/** Draws what the system's alert shows on a phone, since `Alert.alert` does nothing in a browser. */
export const browserDialogs: DialogsAdapter = {
  confirm: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      const dialog = createElement('dialog', '', DIALOG_STYLE) as HTMLDialogElement;
      const confirmButton = createElement(
        'button',
        confirmLabel,
        `${BUTTON_STYLE}; color: ${isDestructive ? '#ff8a80' : '#7ab8ff'}`,
      );
      const cancelButton = createElement('button', cancelLabel, `${BUTTON_STYLE}; color: #7ab8ff`);
      confirmButton.onclick = () => dialog.close('confirmed');
      cancelButton.onclick = () => dialog.close();
      dialog.onclose = () => {
        dialog.remove();
        resolve(dialog.returnValue === 'confirmed');
      };
      dialog.role = 'alertdialog';
      dialog.ariaLabel = title;
      dialog.append(
        createElement('div', title, 'font: 17px/1.3 Inter_600SemiBold'),
        createElement('p', message, 'white-space: pre-line'),
        confirmButton,
        cancelButton,
      );
      document.body.append(dialog);
      dialog.showModal();
    }),
};
