/** Stands in for a dialog of the phone's operating system. Resolves to the chosen label, or to '' after Escape. */
export function showSystemDialog(message: string, buttonLabels: string[], input?: HTMLInputElement): Promise<string> {
  const form = Object.assign(document.createElement('form'), { method: 'dialog' });
  form.append(
    Object.assign(document.createElement('p'), { textContent: message }),
    input ?? '',
    ...buttonLabels.map(label => Object.assign(document.createElement('button'), { textContent: label, value: label })),
  );

  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.append(form);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

export function closeSystemDialogs(): void {
  document.querySelectorAll('dialog').forEach(dialog => dialog.close());
}
