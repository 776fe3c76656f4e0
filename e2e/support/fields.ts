export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const result = page => page.getByTestId('result');

export async function fill(page, values) {
  for (const [name, value] of Object.entries(values)) {
    await field(page, name).fill(value);
  }
}

export async function paste(page, name, text) {
  await field(page, name).fill(text);
  await field(page, name).blur();
}

export function pick(page, name, label) {
  return page.getByRole('combobox', { name, exact: true }).selectOption({ label });
}

export function press(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function tab(page, name) {
  return page.getByRole('tab', { name }).click();
}
