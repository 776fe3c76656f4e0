/** Opens the browser's file picker. Null when it is cancelled. */
export function askForFile(options: { accept?: string; capture?: string }): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
}
