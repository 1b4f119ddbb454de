/** Returns a checklist in the markup that the editor writes. */
export function createChecklistHtml(items: Record<string, boolean>) {
  const itemsHtml = Object.entries(items).map(
    ([text, isChecked]) =>
      `<li data-checked="${isChecked}" data-type="taskItem"><label>` +
      `<input type="checkbox"${isChecked ? ' checked="checked"' : ''}><span></span></label>` +
      `<div><p>${text}</p></div></li>`,
  );
  return `<ul data-type="taskList">${itemsHtml.join('')}</ul>`;
}
