interface DialogButton {
  label: string;
  isDestructive?: boolean;
}

function createTextElement(tagName: string, textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent });
}

/** Stands in for a system alert. Resolves to the pressed label, or '' if dismissed. */
export function showDialog(
  title: string,
  message: string,
  buttons: DialogButton[]
): Promise<string> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = title;
  dialog.append(
    createTextElement('h2', title),
    createTextElement('p', message)
  );
  for (const { label, isDestructive = false } of buttons) {
    const button = createTextElement('button', label);
    button.classList.toggle('destructive', isDestructive);
    button.addEventListener('click', () => dialog.close(label));
    dialog.append(button);
  }
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}
