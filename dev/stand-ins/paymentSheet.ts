import { Alert, Platform } from 'react-native';

type Payment = 'success' | 'cancel' | 'failure';

const TITLE = 'Loja de teste';
const MESSAGE = 'Nada será cobrado. Como esta compra termina?';
const CHOICES: [Payment, string][] = [
  ['failure', 'Simular falha'],
  ['cancel', 'Cancelar compra'],
  ['success', 'Aprovar compra'],
];

function askOnPhone(answer: (payment: Payment) => void) {
  const buttons = CHOICES.map(([payment, text]) => ({ text, onPress: () => answer(payment) }));
  Alert.alert(TITLE, MESSAGE, buttons);
}

function askInBrowser(answer: (payment: Payment) => void) {
  const sheet = document.body.appendChild(document.createElement('dialog'));
  const add = (tag: string, textContent: string) =>
    sheet.appendChild(Object.assign(document.createElement(tag), { textContent }));
  sheet.ariaLabel = TITLE;
  sheet.style.cssText = 'font: 16px sans-serif; border: 0; border-radius: 12px; max-width: 260px';
  add('strong', TITLE);
  add('p', MESSAGE);
  for (const [payment, text] of CHOICES) {
    const button = add('button', text);
    button.style.cssText = 'font: inherit; width: 100%; height: 48px; margin-top: 8px';
    button.onclick = () => sheet.close(payment);
  }
  sheet.onclose = () => {
    sheet.remove();
    answer((sheet.returnValue || 'cancel') as Payment);
  };
  sheet.showModal();
}

/** Stands where the store's own sheet would, and lets whoever is testing pick how it ends. */
export const askForPayment = () =>
  new Promise<Payment>(Platform.OS === 'web' ? askInBrowser : askOnPhone);
